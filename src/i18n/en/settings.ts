import type * as ko from '../ko/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof ko.settings> = { title: 'Settings' };
