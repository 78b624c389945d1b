import type { Api } from './http/api.ts';
import type { Worker } from './queue.ts';

/** What a feature adds to a running shop. */
export interface Feature {
  /** In every process, before it serves or works. Throwing stops the start. */
  open?(): Promise<void>;
  routes?(api: Api): void | Promise<void>;
  workers?: Worker[];
  /** Each settles what is due by the clock. Several processes may run one at the same moment. */
  sweeps?: (() => Promise<void>)[];
  /** In a process that works: before it takes its first job. */
  start?(): Promise<void>;
  /** As the process stops taking jobs. It ends whatever would keep a job running. */
  stop?(): Promise<void>;
}
