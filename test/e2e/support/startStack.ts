import { startBackEnd } from '../../../dev/stack/backEnd';
import { buildDevApp, serveDevApp } from './webApp';

export default async function startStack() {
  const [backEnd] = await Promise.all([startBackEnd(), buildDevApp()]);
  const stopServing = await serveDevApp();
  return () => Promise.all([stopServing(), backEnd.stop()]);
}
