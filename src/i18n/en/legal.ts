import type * as ko from '../ko/legal';
import type { Translation } from '../translation';

export const legal: Translation<typeof ko.legal> = { title: 'Terms' };
