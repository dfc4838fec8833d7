import { Refusal } from '@domain/refusal';
import { Mutex } from 'async-mutex';

const MAX_WAITING = 500;

export type Turns = <Result>(key: string, task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks of one key one at a time. Transactions give correctness; this spares them lock fights. */
export function createTurns(): Turns {
  const queues = new Map<string, { mutex: Mutex; waiting: number }>();
  return async (key, task) => {
    const queue = queues.get(key) ?? { mutex: new Mutex(), waiting: 0 };
    if (queue.waiting >= MAX_WAITING) throw new Refusal('busy');
    queues.set(key, queue);
    queue.waiting += 1;
    try {
      return await queue.mutex.runExclusive(task);
    } finally {
      queue.waiting -= 1;
      if (queue.waiting === 0) queues.delete(key);
    }
  };
}
