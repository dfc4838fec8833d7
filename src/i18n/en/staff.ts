import type * as ko from '../ko/staff';
import type { Translation } from '../translation';

export const staff: Translation<typeof ko.staff> = { title: 'Staff mode' };

export const staffRefusals: Translation<typeof ko.staffRefusals> = {
  'not-staff': 'Only venue staff can do that.',
};
