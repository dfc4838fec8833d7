// `npm run admin -- COMMAND`
import { connectTo } from './connectTo';
import { runAdmin } from './runAdmin';
import { targetOf } from './target';

function connect(project: string | undefined) {
  const target = targetOf(project, process.env);
  console.error(`Target: ${target.name}`);
  return connectTo(target);
}

void runAdmin(process.argv.slice(2), { out: console, connect }).then((exitCode) => {
  // Once the output is flushed: a Firestore request that is still retrying would keep the process alive.
  process.stdout.write('', () => process.stderr.write('', () => process.exit(exitCode)));
});
