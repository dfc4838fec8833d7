import type { Server } from '@functions/server';
import { Command, CommanderError } from 'commander';
import { addChatCommands } from './chat/commands';
import { Complaint } from './Complaint';
import { addPaymentCommands } from './payments/commands';
import { addStaffCommands } from './staff/commands';
import type { Terminal } from './terminal';
import { addVenueCommands } from './venues/commands';
import { addCouponCommands } from './wallet/couponCommands';
import { addPassCommands } from './wallet/passCommands';

const COMMAND_GROUPS = [
  addVenueCommands,
  addStaffCommands,
  addCouponCommands,
  addPassCommands,
  addChatCommands,
  addPaymentCommands,
];

interface Surroundings {
  out: Terminal['out'];
  connect(project: string | undefined): Promise<Server>;
}

/** Runs one command line, and resolves to its exit code. */
export async function runAdmin(args: string[], { out, connect }: Surroundings) {
  const program = new Command('npm run admin --')
    .description("Park Hanpan's commands for the operator. See docs/operations.md.")
    .option('--project <id>', 'the Firebase project; or set FIRESTORE_EMULATOR_HOST and GCLOUD_PROJECT')
    .configureHelp({ showGlobalOptions: true })
    .configureOutput({
      writeOut: (text) => out.log(text.trimEnd()),
      writeErr: (text) => out.error(text.trimEnd()),
    })
    .exitOverride();
  const terminal = { out, connect: () => connect(program.opts<{ project?: string }>().project) };
  for (const addCommands of COMMAND_GROUPS) addCommands(program, terminal);

  try {
    await program.parseAsync(args, { from: 'user' });
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode;
    out.error(
      error instanceof Complaint
        ? error.message
        : `The command did not finish, and is safe to run again. ${String(error)}`,
    );
    return 1;
  }
}
