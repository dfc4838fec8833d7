import type * as ko from '../ko/together';
import type { Translation } from '../translation';

export const together: Translation<typeof ko.together> = { title: 'Play together' };

export const togetherRefusals: Translation<typeof ko.togetherRefusals> = {};
