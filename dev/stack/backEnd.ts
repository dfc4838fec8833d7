import { context } from 'esbuild';
import { createDevServer } from '../stand-ins/services';
import { serveStandIns } from '../stand-ins/serve';
import { startEmulators } from './emulators';

/** Everything but the app: the functions bundle, the three emulators and the stand-ins. */
export async function startBackEnd({ entry = 'dev/functions/index.ts', watch = false } = {}) {
  const bundler = await context({
    entryPoints: [entry],
    outfile: 'dev/functions/lib/index.js',
    bundle: true,
    platform: 'node',
    external: ['firebase-admin', 'firebase-functions'],
  });
  await bundler.rebuild();
  await (watch ? bundler.watch() : bundler.dispose());
  const stopEmulators = await startEmulators(['auth', 'firestore', 'functions']);
  const server = createDevServer();
  const stopStandIns = await serveStandIns(server);
  return {
    server,
    async stop() {
      await Promise.all([stopStandIns(), server.db.terminate(), bundler.dispose()]);
      await stopEmulators();
    },
  };
}
