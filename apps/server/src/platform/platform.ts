import type { ShopTerms } from '@ar-clothing/contract';
import type { Logger } from 'pino';
import type { Clock } from './clock.ts';
import type { Db } from './database.ts';
import type { DeletionLog } from './deletion-log.ts';
import type { FileStore } from './files.ts';
import type { SendMail } from './mail.ts';
import type { Queue } from './queue.ts';

export interface ShopSettings extends ShopTerms {
  /** The origin at which phones reach the shop. A sandbox knows it only once it listens. */
  publicUrl(): string;
  /** The addresses of proxies whose forwarding headers are believed. */
  trustedProxies: string[];
  limitsLoopback: boolean;
}

/** What every feature may be handed. */
export interface Platform {
  db: Db;
  clock: Clock;
  queue: Queue;
  files: FileStore;
  deletionLog: DeletionLog;
  sendMail: SendMail;
  settings: ShopSettings;
  log: Logger;
}
