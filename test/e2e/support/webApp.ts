// The dev entry's web build, served the way that a host would serve it.
import spawn from 'cross-spawn';
import express from 'express';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { ports, stayOnLoopback } from '../../../dev/stack/environment';
import { listen } from '../../../dev/stack/listen';

const OUTPUT_DIRECTORY = resolve('dev/app/dist');

export async function buildDevApp() {
  stayOnLoopback();
  const expo = spawn('expo', ['export', '--platform', 'web'], {
    cwd: 'dev/app',
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const [code] = await once(expo, 'exit');
  if (code !== 0) throw new Error(`expo export exited with code ${code}`);
}

export const serveDevApp = () =>
  listen(
    express().use(express.static(OUTPUT_DIRECTORY), (_request, response) =>
      response.sendFile('index.html', { root: OUTPUT_DIRECTORY }),
    ),
    ports.app,
  );
