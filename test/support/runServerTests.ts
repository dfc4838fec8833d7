// `npm run test:server -- [PATTERN]`: the server and rules tests, inside the emulators that they need.
import spawn from 'cross-spawn';
import { once } from 'node:events';
import { startEmulators } from '../../dev/stack/emulators';

async function main() {
  const stop = await startEmulators(['auth', 'firestore']);
  const jest = spawn('jest', [...process.argv.slice(2), '--selectProjects', 'server', 'rules'], {
    stdio: 'inherit',
  });
  const [code] = await once(jest, 'exit');
  await stop();
  process.exit(code ?? 1);
}

void main();
