// Answers the app's Firebase services from records in memory.
import { refuse } from '@domain/refusal';

export const backEnd = { uid: null, records: {}, answers: {}, unreachableCollections: [] };

const TESTS = {
  '==': (a, b) => a === b,
  '<': (a, b) => a < b,
  '<=': (a, b) => a <= b,
  '>': (a, b) => a > b,
  '>=': (a, b) => a >= b,
  in: (a, b) => b.includes(a),
  'array-contains': (a, b) => a.includes(b),
};

function feed(answer, listener) {
  let listening = true;
  void answer.then((data) => listening && listener(data));
  return () => void (listening = false);
}

export const readRecord = async (name, id) =>
  backEnd.records[name]?.find((record) => record.id === id) ?? null;
export const readRecords = async ({ collection, where = [] }, after?) =>
  after
    ? []
    : (backEnd.records[collection] ?? []).filter((record) =>
        where.every(([field, test, value]) => TESTS[test](record[field], value)),
      );
export const watchRecord = (name, id, { onData, onStale }) =>
  feed(readRecord(name, id), backEnd.unreachableCollections.includes(name) ? onStale : onData);
export const watchRecords = (wanted, { onData }) => feed(readRecords(wanted), onData);
export const watchSignedInUid = (listener) => feed(Promise.resolve(backEnd.uid), listener);
export const call = async (name, input) => backEnd.answers[name]?.(input) ?? refuse('unreachable');
