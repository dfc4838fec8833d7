import { membersByLast4, membersByNickname } from '@domain/queries/together';
import { refuse } from '@domain/refusal';
import { MAX_SEARCH_RESULTS, RATES } from '@domain/together/limits';
import { parseMemberSearch } from '@domain/together/memberSearch';
import type { Handler } from '../calls/handler';
import { countAgainst } from '../store/rateLimit';
import { readRecord, readRecords } from '../store/reads';
import { transact } from '../store/transact';
import { canReach, requireUpcomingHost } from './guards';

export const searchMembers: Handler<'searchMembers'> = async (server, { bookingId, text }, host) => {
  const booking = (await readRecord(server, 'bookings', bookingId)) ?? refuse('not-found');
  requireUpcomingHost(booking, host, server.clock.now());
  const search = parseMemberSearch(text) ?? refuse('invalid-search');
  const limits = [
    { key: `recent searches by ${host.id}`, ...RATES.searchBurst },
    { key: `searches by ${host.id}`, ...RATES.searches },
  ];
  await transact(server, (work) => countAgainst(work, limits), `searches by ${host.id}`);

  const byDigits = 'last4' in search;
  const matches = await readRecords(
    server,
    byDigits ? membersByLast4(search.last4) : membersByNickname(search.prefix),
  );
  return {
    members: matches
      .filter((match) => canReach(host, match))
      .slice(0, MAX_SEARCH_RESULTS)
      .map(({ id, nickname }) => ({ userId: id, nickname, last4: byDigits ? search.last4 : null })),
  };
};
