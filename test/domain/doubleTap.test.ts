import { createTapFilter } from '@/utils/doubleTap';

const FIRST_TAP = { controlId: 'next', x: 200, y: 800, timestamp: 0 };

test.each([
  ['on another control at the same position', { controlId: 'confirm', x: 210, timestamp: 399 }, false],
  ['on the same control', { timestamp: 100 }, true],
  ['at another position', { controlId: 'confirm', y: 776, timestamp: 100 }, true],
  ['after the timeout', { controlId: 'confirm', timestamp: 400 }, true],
])('a second tap %s', (_description, overrides, expectedResult) => {
  const acceptTap = createTapFilter();
  acceptTap(FIRST_TAP);
  expect(acceptTap({ ...FIRST_TAP, ...overrides })).toBe(expectedResult);
});

test('activations with no position are always accepted', () => {
  const acceptTap = createTapFilter();
  acceptTap({ controlId: 'next', x: 0, y: 0, timestamp: 0 });
  expect(acceptTap({ controlId: 'confirm', x: 0, y: 0, timestamp: 100 })).toBe(true);
});
