import { sql } from 'drizzle-orm';
import { fromDrizzle, PgBoss, type QueueOptions } from 'pg-boss';
import type { Logger } from 'pino';
import type { Database, Db } from './database.ts';

/** Jobs carry ids only, so that the queue's tables hold nobody's details. */
export interface JobKind<Data extends object> {
  name: string;
  options?: QueueOptions;
  /** Never set; it ties the kind to the type of its data. */
  data?: Data;
}

export interface Worker<Data extends object = object> {
  kind: JobKind<Data>;
  /** May run twice for one job, after a crash. Throwing retries it. */
  run(data: Data): Promise<void>;
}

export const worker = <Data extends object>(
  kind: JobKind<Data>,
  run: (data: Data) => Promise<void>,
): Worker => ({ kind, run });

export interface Queue {
  declare(kind: JobKind<object>): Promise<void>;
  /** The job commits or rolls back with `tx`. One of a higher `priority` runs sooner. */
  send<Data extends object>(
    tx: Db,
    kind: JobKind<Data>,
    data: Data,
    priority?: number,
  ): Promise<void>;
  work(worker: Worker): Promise<void>;
  /** Hears what `pg_notify` sends on a channel, from any process. `onGap`: some may have been missed. */
  listen(channel: string, onMessage: (payload: string) => void, onGap: () => void): Promise<void>;
  /** How many jobs, of one kind or of all, are running or ready to run. */
  unfinished(kind?: JobKind<object>): Promise<number>;
  close(): Promise<void>;
}

const DEFAULTS: QueueOptions = {
  retryLimit: 5,
  retryDelay: 5,
  retryBackoff: true,
  expireInSeconds: 120,
  deleteAfterSeconds: 3600,
};
const STOP_TIMEOUT_MS = 10_000;
/** How often the jobs of workers whose heartbeat has stopped are handed to others. */
const SUPERVISE_SECONDS = 10;

export async function openQueue({ db, queueConnection }: Database, log: Logger): Promise<Queue> {
  const boss = new PgBoss({
    ...queueConnection,
    useListenNotify: true,
    schedule: false,
    superviseIntervalSeconds: SUPERVISE_SECONDS,
    monitorIntervalSeconds: SUPERVISE_SECONDS,
  });
  boss.on('error', (err) => log.error({ err }, 'queue error'));
  await boss.start();
  const listeners: { close(): Promise<void> }[] = [];

  return {
    async declare({ name, options }) {
      const settings = { ...DEFAULTS, ...options, notify: true };
      await boss.createQueue(name, settings);
      // A queue that an earlier release made keeps its old settings otherwise.
      await boss.updateQueue(name, settings);
    },

    async send(tx, { name }, data, priority = 0) {
      await boss.send(name, data, { db: fromDrizzle(tx, sql), priority });
    },

    async work({ kind, run }) {
      const options = { notifyPollingIntervalSeconds: 5 };
      const workerId: string = await boss.work<object>(kind.name, options, async ([job]) => {
        try {
          await run(job.data);
        } catch (err) {
          log.error({ err, queue: kind.name }, 'job failed');
          // pg-boss stores what is thrown, and a database error quotes the query's values.
          throw new Error('See the log');
        } finally {
          // Otherwise the rest of a burst would wait for the next poll.
          boss.notifyWorker(workerId);
        }
      });
    },

    async listen(...listening) {
      const listener = await boss.getDb().listen?.(...listening);
      if (listener) listeners.push(listener);
    },

    unfinished: (kind) =>
      db.$count(
        sql`pgboss.job`,
        sql`state in ('created', 'active') and ${kind ? sql`name = ${kind.name}` : sql`true`}`,
      ),

    async close() {
      await Promise.all(listeners.splice(0).map((listener) => listener.close()));
      await boss.stop({ timeout: STOP_TIMEOUT_MS });
    },
  };
}
