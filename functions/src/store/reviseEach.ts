// Changes to any number of records, one transaction a page.
import type { RecordQuery } from '@domain/query';
import type { CollectionName, Collections } from '@domain/records/collections';
import type { Server } from '../server';
import { readPages } from './reads';
import { transact } from './transact';
import type { Work } from './Work';

export async function reviseEach<Name extends CollectionName>(
  server: Server,
  wanted: RecordQuery<Name>,
  revise: (work: Work, record: Collections[Name]) => unknown,
) {
  for await (const page of readPages(server, wanted)) {
    await transact(server, async (work) => {
      await work.preload(page.map(({ id }) => [wanted.collection, id]));
      for (const { id } of page) {
        const record = await work.find(wanted.collection, id);
        if (record) await revise(work, record);
      }
    });
  }
}

export const patchEach = <Name extends CollectionName>(
  server: Server,
  wanted: RecordQuery<Name>,
  patch: Partial<Collections[Name]>,
) => reviseEach(server, wanted, (work, record) => work.put(wanted.collection, { ...record, ...patch }));

export const eraseEach = <Name extends CollectionName>(server: Server, wanted: RecordQuery<Name>) =>
  reviseEach(server, wanted, (work, { id }) => work.remove(wanted.collection, id));
