import { unreadNoticesBetween } from '@domain/queries/notices';
import type { Handler } from '../calls/handler';
import { patchEach } from '../store/reviseEach';

export const markNoticesRead: Handler<'markNoticesRead'> = async (server, { from = 0, through }, member) => {
  await patchEach(server, unreadNoticesBetween(member.id, from, through), { read: true });
  return {};
};
