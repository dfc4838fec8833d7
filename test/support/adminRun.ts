import { Console } from 'node:console';
import { PassThrough } from 'node:stream';
import { text } from 'node:stream/consumers';
import { runAdmin } from '../../admin/runAdmin';

/** One of the operator's command lines, in this process. */
export async function adminRun(connect, args) {
  const streams = [new PassThrough(), new PassThrough()];
  const printed = Promise.all(streams.map(text));
  const code = await runAdmin(args, { out: new Console(...streams), connect });
  for (const stream of streams) stream.end();
  const [stdout, stderr] = await printed;
  return { code, stdout, stderr };
}

export const adminOn =
  ({ server }) =>
  (...args) =>
    adminRun(async () => server, args);

/** Every document's path and time of last writing. */
export async function writeTimesIn({ server }) {
  const snapshots = await Promise.all(
    (await server.db.listCollections()).map((collection) => collection.get()),
  );
  return snapshots.flatMap(({ docs }) => docs.map((doc) => `${doc.ref.path} ${doc.updateTime.valueOf()}`));
}
