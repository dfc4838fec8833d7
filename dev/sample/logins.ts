/** Sample members. Nobody real has these numbers. */
export const TEST_LOGINS = {
  regular: { id: 'sample-regular', phone: '+821000001234', nickname: '순자', role: '단골' },
  companion: { id: 'sample-companion', phone: '+821000005678', nickname: '영호', role: '일행' },
  staff: { id: 'sample-staff', phone: '+821000009000', nickname: '솔밭지기', role: '직원' },
} as const;
