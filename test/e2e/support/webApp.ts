// The dev entry's web build, served the way that a host would serve it.
import spawn from 'cross-spawn';
import express from 'express';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { ports, stayOnLoopback } from '../../../dev/stack/environment';
import { listen } from '../../../dev/stack/listen';

const FOLDER = resolve('dev/app/dist');

export async function buildDevApp() {
  stayOnLoopback();
  // React prints its warnings only in a development build.
  const flags = process.env.HANPAN_DEV_BUILD ? ['--dev'] : [];
  const expo = spawn('expo', ['export', '--platform', 'web', ...flags], {
    cwd: 'dev/app',
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const [code] = await once(expo, 'exit');
  if (code !== 0) throw new Error('The web build failed');
}

export const serveDevApp = () =>
  listen(
    express().use(express.static(FOLDER), (_request, response) =>
      response.sendFile('index.html', { root: FOLDER }),
    ),
    ports.app,
  );
