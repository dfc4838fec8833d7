// Sample joins, an invitation and a chat, relative to now.
import type { User } from '@domain/records/member';
import type { Venue } from '@domain/records/venue';
import { startProblem } from '@domain/schedule/availability';
import { dayOf, instantOf, MINUTE, shiftDay, type ClockTime } from '@domain/time';
import type { Cast } from './cast';
import { addChat, partyOn } from './party';
import type { Stage } from './stage';

export async function addSampleTogether(stage: Stage, { venues, regular, companion, neighbours }: Cast) {
  const [first, second, third] = venues as [Venue, Venue, Venue];
  const [malsuk, jeongnam, okhui, chunsik] = neighbours as [User, User, User, User];

  async function outing(host: User, venue: Venue, daysAhead: number, time: ClockTime) {
    const wishes = { games: 3, headcount: 4 };
    const startIn = (days: number) => instantOf(shiftDay(dayOf(stage.now()), days), time);
    const shut = startProblem(venue, { ...wishes, start: startIn(daysAhead) }, stage.now());
    return partyOn(stage, await stage.book(host, venue, startIn(shut ? daysAhead + 1 : daysAhead), wishes));
  }

  const morning = await outing(malsuk, first, 2, '11:00');
  await addChat(
    stage,
    await morning.admit(companion),
    [
      [malsuk, '영호 님, 반가워요. 편하게 한판 쳐요.'],
      [companion, '받아 주셔서 고맙습니다. 10분 일찍 갈게요.'],
      [malsuk, '주차는 건물 뒤쪽에 하시면 돼요.'],
    ],
    7 * MINUTE,
  );
  const afternoon = await outing(jeongnam, second, 2, '14:30');
  await afternoon.bring(chunsik);
  await afternoon.admit(okhui);
  const later = await outing(okhui, third, 3, '13:20');
  await later.open();
  await later.invite(regular);
}
