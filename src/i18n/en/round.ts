import type * as ko from '../ko/round';
import type { Translation } from '../translation';

export const round: Translation<typeof ko.round> = { title: 'My scores' };
