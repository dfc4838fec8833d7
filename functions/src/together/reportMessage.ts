import { refuse } from '@domain/refusal';
import { RATES } from '@domain/together/limits';
import type { Handler } from '../calls/handler';
import { keyedHash } from '../keyedHash';
import { countAgainst } from '../store/rateLimit';
import { transact } from '../store/transact';

// Short enough for the operator to type.
const ID_LENGTH = 12;

export const reportMessage: Handler<'reportMessage'> = (server, { messageId, reason }, { id: reporterId }) =>
  transact(server, async (work) => {
    const { joinId, senderId, text } = await work.require('messages', messageId);
    const { memberIds } = await work.require('joins', joinId);
    if (!memberIds.includes(reporterId) || senderId === reporterId) refuse('not-allowed');
    const id = keyedHash(server, 'report', messageId, reporterId).slice(0, ID_LENGTH);
    if (text === null || (await work.find('chatReports', id))) return {};
    await countAgainst(work, [{ key: `reports by ${reporterId}`, ...RATES.reports }]);
    work.put('chatReports', {
      id,
      joinId,
      messageId,
      text,
      senderId,
      reporterId,
      reason,
      at: work.now,
      status: 'open',
    });
    return {};
  });
