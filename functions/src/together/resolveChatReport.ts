import { reportsOfMessage } from '@domain/queries/together';
import type { Server } from '../server';
import { transact } from '../store/transact';

/** `remove` blanks the message for everyone and settles every report of it. Returns the report as it then is. */
export const resolveChatReport = (server: Server, id: string, action: 'dismiss' | 'remove') =>
  transact(server, async (work) => {
    const report = await work.require('chatReports', id);
    if (action === 'dismiss')
      return report.status === 'open' ? work.put('chatReports', { ...report, status: 'dismissed' }) : report;

    work.put('messages', { ...(await work.require('messages', report.messageId)), text: null });
    for (const each of await work.query(reportsOfMessage(report.messageId)))
      work.put('chatReports', { ...each, status: 'removed' });
    return work.require('chatReports', id);
  });
