export const staffCalls = {};

export type StaffReason = 'not-staff';
