import { shiftDay } from '@domain/time';
import { sketchRound } from '../../../dev/sample/rounds';
import { TODAY } from '../../support/stack';

/** One a day, the last of them yesterday. */
export const giveRounds = (stage, member, totals, rest = {}) =>
  Promise.all(
    totals.map((total, index) =>
      stage.put(
        'rounds',
        sketchRound({ userId: member.id, total, playedAt: shiftDay(TODAY, index - totals.length), ...rest }),
      ),
    ),
  );

export async function tapStrokes(phone, strokes) {
  for (const count of strokes) {
    await phone.page.locator(`button[aria-label^="${count}타"]:visible`).click();
    phone.taps += 1;
  }
}

/** From Stats to the saved card of an 8-hole round, with the same strokes on every hole. */
export async function recordShortRound(phone, strokes = 4) {
  for (const name of ['새 점수 적기', '8홀', '점수 적기 시작']) await phone.tap(name);
  await tapStrokes(phone, Array(8).fill(strokes));
  await phone.tap('기록 저장하기');
  await phone.sees('기록을 저장했어요');
}

/** All that the app keeps on the device, as one text. */
export const storedOn = (phone) => phone.page.evaluate(() => Object.entries(localStorage).join('\n'));
