import type { RecordQuery } from '@domain/query';
import type { CollectionName, Collections } from '@domain/records/collections';
import { refuse } from '@domain/refusal';
import type { Instant } from '@domain/time';
import type { Transaction } from 'firebase-admin/firestore';
import type { Server } from '../server';
import { toQuery } from './reads';

export type RecordKey = [CollectionName, string];

/**
 * One attempt at a transaction. It reads each document once and holds writes until the end, so steps
 * compose in any order and `find` sees what earlier steps wrote.
 */
export class Work {
  readonly followUps: (() => Promise<unknown>)[] = [];
  private readonly records = new Map<string, object | null>();
  private readonly changed = new Set<string>();

  constructor(
    readonly server: Server,
    private readonly transaction: Transaction,
    readonly now: Instant,
  ) {}

  /** Fetches several documents in one round trip. */
  async preload(keys: RecordKey[]) {
    const paths = keys.map((key) => key.join('/')).filter((path) => !this.records.has(path));
    if (paths.length === 0) return;
    const snapshots = await this.transaction.getAll(...paths.map((path) => this.server.db.doc(path)));
    for (const snapshot of snapshots) this.remember(snapshot.ref.path, snapshot.data() ?? null);
  }

  async find<Name extends CollectionName>(name: Name, id: string) {
    await this.preload([[name, id]]);
    return this.records.get(`${name}/${id}`) as Collections[Name] | null;
  }

  async require<Name extends CollectionName>(name: Name, id: string) {
    return (await this.find(name, id)) ?? refuse('not-found');
  }

  /** Matches on what was stored before this attempt, and returns the records as they are now. */
  async query<Name extends CollectionName>(wanted: RecordQuery<Name>) {
    const { docs } = await this.transaction.get(toQuery(this.server.db, wanted));
    return docs.flatMap((doc) => this.remember(doc.ref.path, doc.data()) ?? []) as Collections[Name][];
  }

  put<Name extends CollectionName>(name: Name, record: Collections[Name]) {
    this.records.set(`${name}/${record.id}`, record);
    this.changed.add(`${name}/${record.id}`);
    return record;
  }

  remove(name: CollectionName, id: string) {
    this.records.set(`${name}/${id}`, null);
    this.changed.add(`${name}/${id}`);
  }

  /** For providers, which are never called inside a transaction. A failure is logged, not thrown. */
  afterCommit(followUp: () => Promise<unknown>) {
    this.followUps.push(followUp);
  }

  stageWrites() {
    for (const path of this.changed) {
      const record = this.records.get(path);
      if (record) this.transaction.set(this.server.db.doc(path), record);
      else this.transaction.delete(this.server.db.doc(path));
    }
  }

  private remember(path: string, stored: object | null) {
    if (!this.records.has(path)) this.records.set(path, stored);
    return this.records.get(path);
  }
}
