import { HOUR, shiftDay } from '@domain/time';
import { addChat, partyOn } from '../../dev/sample/party';
import { tapping } from '../e2e/support/steps';
import { at, TOMORROW } from '../support/stack';

export async function prepare({ stage, home, companion, neighbours }) {
  const [, jeongnam, okhui, chunsik, geumja] = neighbours;
  const [host, wordy, newcomer] = await Promise.all(
    ['복순', '열두글자별명을가진회원님', '새내기'].map((nickname) => stage.addMember({ nickname })),
  );
  const grand = await stage.addVenue({
    name: '수성못 푸른 소나무 프리미엄 스크린 파크골프 아카데미 본점',
    grades: ['premium'],
    lat: 33.2,
    lon: 126.3,
  });
  const wordys = partyOn(
    stage,
    await stage.book(wordy, grand, at('15:00', shiftDay(TOMORROW, 4)), { grade: 'premium', headcount: 4 }),
  );
  const longJoinId = await wordys.open();
  await wordys.invite(host);
  await stage.call(host, 'requestJoin', { joinId: longJoinId });
  for (const { id } of [okhui, jeongnam]) await stage.call(wordy, 'blockMember', { userId: id });

  const earlier = partyOn(
    stage,
    await stage.book(host, home, at('10:00', shiftDay(TOMORROW, 5)), { headcount: 3 }),
  );
  for (const guest of [companion, okhui]) await earlier.bring(guest);
  const hosted = await stage.book(host, home, at('14:30', TOMORROW), { games: 3, headcount: 4 });
  const party = partyOn(stage, hosted);
  await party.bring(companion);
  await party.invite(chunsik);
  await party.invite(geumja);
  await stage.call(geumja, 'answerInvitation', { bookingId: hosted.id, accept: false });
  const joinId = await party.open();
  await stage.call(wordy, 'requestJoin', { joinId });
  const lines = [
    [host, '내일 뵐게요.'],
    [companion, '네, 10분 일찍 가겠습니다. 주차는 어디에 하면 되나요?'],
    [host, '건물 뒤쪽에 하시면 돼요.'],
    [companion, '고맙습니다!'],
  ];
  await addChat(stage, joinId, lines, 4 * HOUR);
  return { host, wordy, newcomer, hosted, joinId, longJoinId };
}

const board = { route: 'JoinBoard', path: () => '/joins' };
const invite = { route: 'Invite', as: 'host', path: ({ hosted }) => `/bookings/${hosted.id}/invite` };
const join = { route: 'JoinDetail', path: ({ joinId }) => `/joins/${joinId}` };
const chat = { route: 'JoinChat', as: 'host', path: ({ joinId }) => `/joins/${joinId}/chat` };
const inbox = { route: 'MyBookings', as: 'host', path: () => '/bookings' };

async function search(phone) {
  await phone.field('별명이나 휴대폰 뒤 4자리').fill('열두');
  await phone.tap('회원 찾기');
  await phone.sees('1명을 찾았어요');
}

export const scenes = [
  { name: 'board', ...board, states: true },
  { name: 'board-venues', ...board, act: tapping('매장: 모든 매장') },
  { name: 'board-empty', ...board, act: tapping('날짜: 모든 날짜', /^오늘/) },
  { name: 'my-joins', route: 'MyJoins', as: 'host', path: () => '/my-joins', states: true },
  { name: 'join-preview', states: true, ...join },
  { name: 'join-requested', ...join, as: 'host', path: ({ longJoinId }) => `/joins/${longJoinId}` },
  { name: 'join-hosted', ...join, as: 'host', states: true },
  { name: 'chat', ...chat, states: true },
  { name: 'chat-empty', ...chat, as: 'wordy', path: ({ longJoinId }) => `/joins/${longJoinId}/chat` },
  { name: 'chat-report', ...chat, act: tapping('고맙습니다!') },
  { name: 'invite', ...invite, states: true },
  { name: 'invite-search', ...invite, act: search },
  { name: 'inbox', ...inbox },
  { name: 'inbox-decline', ...inbox, act: tapping('못 가요') },
  {
    name: 'companion',
    route: 'BookingDetail',
    as: 'companion',
    path: ({ hosted }) => `/bookings/${hosted.id}`,
  },
  { name: 'notices', route: 'Notices', as: 'host', path: () => '/notices', states: true },
  { name: 'notices-empty', route: 'Notices', as: 'newcomer', path: () => '/notices' },
  { name: 'blocked', route: 'BlockedMembers', as: 'wordy', path: () => '/settings/blocked', states: true },
];
