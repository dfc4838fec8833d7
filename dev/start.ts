// `npm run dev`
import { SECOND } from '@domain/time';
import { sweep } from '@functions/sweep/sweep';
import spawn from 'cross-spawn';
import { once } from 'node:events';
import { loadSample } from './sample/loadSample';
import { startBackEnd } from './stack/backEnd';
import { ports, urls } from './stack/environment';
import { movableClock } from './stand-ins/clock';

const SWEEP_EVERY = 10 * SECOND;

async function main() {
  let onSignal = (): unknown => process.exit(1);
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => onSignal());

  console.log('Starting the emulators…');
  movableClock.set(Date.now());
  const backEnd = await startBackEnd({ watch: true });
  console.log('Loading sample data…');
  await loadSample(backEnd.server);
  const sweeper = setInterval(() => void sweep(backEnd.server, movableClock.now()), SWEEP_EVERY);

  console.log(`파크한판 is at ${urls.app}. Ctrl-C stops everything.`);
  const flags = ['--localhost', '--port', String(ports.app), ...(process.stdout.isTTY ? ['--web'] : [])];
  const expo = spawn('expo', ['start', ...flags], { cwd: 'dev/app', stdio: 'inherit' });
  onSignal = () => expo.kill('SIGINT');
  await once(expo, 'exit');
  clearInterval(sweeper);
  await backEnd.stop();
}

main().then(
  () => process.exit(0),
  (error: unknown) => {
    console.error(error);
    process.exit(1);
  },
);
