import { EventEmitter } from 'node:events';
import { isUnderWay, TRYON, type TryOnJob } from '@ar-clothing/contract';
import type { FastifyReply } from 'fastify';
import type { Api } from '../../platform/http/api.ts';
import type { Platform } from '../../platform/platform.ts';
import { ENDINGS_CHANNEL } from './endings.ts';
import { viewJob } from './records.ts';

/** Answers a poll as its job ends. All held polls listen over one connection, and use no other. */
export async function holdPolls(api: Api, platform: Platform) {
  const held = new EventEmitter().setMaxListeners(0);
  const wakeAll = () => held.eventNames().forEach((id) => held.emit(id));
  await platform.queue.listen(ENDINGS_CHANNEL, (id) => held.emit(id), wakeAll);

  let isClosing = false;
  api.addHook('preClose', async () => {
    isClosing = true;
    wakeAll();
  });

  return async function poll(
    userId: string,
    id: string,
    waitSeconds: number,
    reply: FastifyReply,
  ): Promise<TryOnJob> {
    if (waitSeconds === 0 || isClosing) return viewJob(platform, userId, id);
    // Listening begins before the first look, so that an ending between the two is not missed.
    let wake = () => {};
    const woken = new Promise<void>((resolve) => (wake = resolve));
    const timer = setTimeout(wake, 1000 * Math.min(waitSeconds, TRYON.maxWaitSeconds));
    held.on(id.toLowerCase(), wake);
    try {
      const job = await viewJob(platform, userId, id);
      if (!isUnderWay(job)) return job;
      await woken;
      // Kept alive, the connection would hold the server's closing up.
      if (isClosing) void reply.header('connection', 'close');
      return await viewJob(platform, userId, id);
    } finally {
      clearTimeout(timer);
      held.off(id.toLowerCase(), wake);
    }
  };
}
