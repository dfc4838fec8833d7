import { openChatReports } from '@domain/queries/together';
import type { ChatReport } from '@domain/records/together';
import { readRecord, readRecords } from '@functions/store/reads';
import { resolveChatReport } from '@functions/together/resolveChatReport';
import { Argument, type Command } from 'commander';
import { complain } from '../Complaint';
import { memberInWords } from '../memberInWords';
import { counted, koreanTimeOf, quoted, type Terminal } from '../terminal';
import { idArgument } from '../typed/argument';

const ACTIONS = ['remove', 'dismiss'] as const;
const NEWS: Record<ChatReport['status'], string> = {
  open: 'The report is still open.',
  removed: 'The message is removed, which settles every report of it.',
  dismissed: 'The report is dismissed, and the message stays.',
};

export function addChatCommands(program: Command, { out, connect }: Terminal) {
  program.commandsGroup('Chat:');
  program
    .command('list-reports')
    .description('list reported messages that await a decision, oldest first')
    .action(async () => {
      const server = await connect();
      const reports = await readRecords(server, openChatReports());
      for (const { id, at, reason, text, senderId, reporterId } of reports) {
        out.log(`${id}  ${koreanTimeOf(at)}  ${reason}`);
        out.log(`  ${quoted(text)}`);
        out.log(`  written by ${await memberInWords(server, senderId)}`);
        out.log(`  reported by ${await memberInWords(server, reporterId)}`);
      }
      out.log(`${counted(reports.length, 'open report')}.`);
    });
  program
    .command('resolve-report')
    .description('remove a reported message, or dismiss the report')
    .argument('<id>', 'as list-reports prints it', idArgument)
    .addArgument(new Argument('<action>').choices(ACTIONS))
    .action(async (id: string, action: (typeof ACTIONS)[number]) => {
      const server = await connect();
      if (!(await readRecord(server, 'chatReports', id)))
        complain('No report has that id. See list-reports.');
      out.log(NEWS[(await resolveChatReport(server, id, action)).status]);
    });
}
