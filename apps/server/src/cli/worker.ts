import { Command } from 'commander';
import { startLive } from '../live.ts';
import { liveEnvironment, readEnvironment } from '../platform/environment.ts';
import { closeOnSignal } from './shutdown.ts';

export const workerCommand = () =>
  new Command('worker')
    .description('run try-ons, mail, refunds and deadlines for a live shop, without the API')
    .action(async () => {
      const env = readEnvironment(liveEnvironment, process.env);
      closeOnSignal(await startLive(env, { serves: false, works: true }));
    });
