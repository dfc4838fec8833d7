import spawn from 'cross-spawn';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import config from '../../firebase.dev.json';
import { DEV_PROJECT } from '../ports';
import { PORT_OFFSET, ports, stayOnLoopback } from './environment';

const RUN_FOLDER = resolve('.run', `emulators-${PORT_OFFSET}`);
// At the root, or the CLI counts the rules file as outside the project.
const CONFIG_FILE = `firebase.run-${PORT_OFFSET}.json`;

async function writeSettings() {
  const shiftPorts = (key: string, value: unknown) =>
    /port$/i.test(key) ? Number(value) + PORT_OFFSET : value;
  await writeFile(CONFIG_FILE, JSON.stringify(config, shiftPorts));
  // CLI settings of our own: no Google login to reach for, and no daily message to fetch.
  await mkdir(`${RUN_FOLDER}/configstore`, { recursive: true });
  await writeFile(
    `${RUN_FOLDER}/configstore/firebase-tools.json`,
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
}

/** Resolves, once they are ready, to a function that stops them. */
export async function startEmulators(names: ('auth' | 'firestore' | 'functions')[]) {
  stayOnLoopback();
  await writeSettings();
  const flags = ['--only', names.join(), '--project', DEV_PROJECT, '--config', CONFIG_FILE];
  // Inspecting runs all functions in one process; otherwise each takes a process and a cold start.
  if (names.includes('functions')) flags.push('--inspect-functions', String(ports.debugger));
  const cli = spawn('firebase', ['emulators:start', ...flags], {
    env: { ...process.env, XDG_CONFIG_HOME: RUN_FOLDER },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exited = once(cli, 'exit');
  const interrupt = () => void cli.kill('SIGINT');
  process.once('exit', interrupt);
  const log = createWriteStream(`${RUN_FOLDER}/emulators.log`);
  cli.stdout?.pipe(log, { end: false });
  cli.stderr?.pipe(log, { end: false });

  let output = '';
  await new Promise<void>((ready, failed) => {
    const watch = (chunk: Buffer) => {
      output += chunk.toString();
      if (!output.includes('All emulators ready')) return;
      cli.stdout?.off('data', watch);
      ready();
    };
    cli.stdout?.on('data', watch);
    exited.then(
      () => failed(new Error(`The emulators did not start:\n${output}`)),
      (cause: unknown) =>
        failed(new Error('Could not run `firebase`. Install the Firebase CLI and Java.', { cause })),
    );
  });

  return async () => {
    interrupt();
    await exited;
    await rm(CONFIG_FILE, { force: true });
  };
}
