// Builds the production bundles that test/bundles/ inspects.
import spawn from 'cross-spawn';
import { HAS_HERMES_COMPILER } from './hermes';

const SCRIPTS = [
  ['build:functions'],
  ['build:web'],
  HAS_HERMES_COMPILER ? ['build:native'] : ['build:native', '--', '--no-bytecode'],
];

for (const script of SCRIPTS) {
  const { status } = spawn.sync('npm', ['run', ...script], { stdio: 'inherit' });
  if (status !== 0) process.exit(status ?? 1);
}
