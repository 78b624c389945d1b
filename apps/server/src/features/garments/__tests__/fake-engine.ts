import { USUAL_CUT } from '@ar-clothing/contract';
import sharp from 'sharp';
import { afterEach } from 'vitest';
import { plainPicture } from '../../../__tests__/support/catalog.ts';
import { useShop } from '../../../__tests__/support/shop.ts';

export const COLLAR = {
  width: 60,
  height: 80,
  neckLeft: { x: 20, y: 5 },
  neckRight: { x: 40, y: 5 },
  shoulderLeft: { x: 5, y: 10 },
  shoulderRight: { x: 55, y: 10 },
};

const KEEPS_ALL = await sharp({ create: { width: 6, height: 8, channels: 4, background: '#fff' } })
  .png()
  .toBuffer();

/** A confident reading, which suggests the usual cut unless given another. */
export async function reading({ cut: chosen }, suggestion) {
  const suggested = suggestion ?? USUAL_CUT[chosen.kind ?? 'top'];
  const cut = { ...suggested, ...chosen };
  return {
    stored: Buffer.from('reading'),
    cutout: await plainPicture(),
    collar: COLLAR,
    tracing: { cut, suggested, width: 6, height: 8, mask: KEEPS_ALL, points: {} },
    doubt: null,
  };
}

const USUAL = {
  onRead: (input) => reading(input),
  onPreview: () => plainPicture(),
  // The result is the photo as the engine was given it.
  onRender: async ({ photo }) => photo,
};

/** A call that does not answer until it is released, and fails when it is aborted or closed. */
export function gate() {
  const calls = [];
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const hold = (then) => (input, signal) =>
    new Promise((resolve, reject) => {
      calls.push({ input, signal });
      signal.addEventListener('abort', () => reject(signal.reason));
      released.then(() => resolve(then(input)));
    });
  return { calls, release, render: hold(USUAL.onRender), read: hold(USUAL.onRead) };
}

/** An engine without models. Tests replace its `on…` answers, and read `calls` and `forgotten`. */
export function fakeEngine() {
  let closing = new AbortController();
  const untilClosed = (signal) => AbortSignal.any([signal, closing.signal]);
  const engine = {
    reset: () => Object.assign(engine, USUAL, { calls: [], forgotten: [] }),
    readGarment(image, { corrections, ...cut }, signal) {
      engine.calls.push('read');
      return engine.onRead({ image, cut, corrections }, untilClosed(signal));
    },
    async render(request, signal) {
      const isPreview = request.photoId.startsWith('figure');
      engine.calls.push(isPreview ? 'preview' : 'render');
      const draw = isPreview ? engine.onPreview : engine.onRender;
      return { picture: await draw(request, untilClosed(signal)), advice: [] };
    },
    forgetPhoto: (photoId) => engine.forgotten.push(photoId),
    async close() {
      closing.abort(new Error('closed'));
      closing = new AbortController();
    },
  };
  return engine.reset();
}

/** A sandbox with a fake engine, which is idle and back to its usual answers after each test. */
export function useFakeEngineShop(options) {
  const engine = fakeEngine();
  const shop = useShop({ engine, ...options });
  afterEach(async () => {
    await shop.idle();
    engine.reset();
  });
  return { shop, engine };
}
