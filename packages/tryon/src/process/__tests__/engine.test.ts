import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { drawFigure, drawGarment } from '../../drawn/index.ts';
import { colourAt, isCloth } from '../../dress/__tests__/dummy.ts';
import { openPicture, toPicture } from '../../picture/open.ts';
import { startEngine, TryOnFailure } from '../../index.ts';

const blank = () =>
  sharp({ create: { width: 600, height: 800, channels: 3, background: '#ddd' } })
    .jpeg()
    .toBuffer();

describe('the engine process', () => {
  let engine, figure, request;

  beforeAll(async () => {
    engine = startEngine();
    figure = await drawFigure({ framing: 'half' });
    const top = await drawGarment({
      kind: 'top',
      sleeve: 'long',
      length: 'hip',
      colour: '#00a050',
    });
    const { stored } = await engine.readGarment(top.image, top.cut);
    request = { photoId: 'figure', photo: figure.image, garment: stored };
  });
  afterAll(() => engine.close());

  it('renders the garment on the figure', async () => {
    const picture = await toPicture(openPicture((await engine.render(request)).picture));
    const { chest, forearm, hand, nose } = figure.points;
    for (const p of [chest, forearm.left, forearm.right])
      expect(isCloth(colourAt(picture, p))).toBe(true);
    for (const p of [nose, hand.left, hand.right])
      expect(isCloth(colourAt(picture, p))).toBe(false);
  });

  it('remembers a photo until it is told to forget it', async () => {
    await engine.render(request);
    const { modelMs } = await engine.usage();
    await engine.render(request);
    expect((await engine.usage()).modelMs).toBe(modelMs);

    engine.forgetPhoto(request.photoId);
    const failure = await engine
      .render({ ...request, photo: await blank() })
      .catch((error) => error);
    expect(failure).toBeInstanceOf(TryOnFailure);
    expect(failure.code).toBe('no_person');
  });

  it('drops an aborted call that is still waiting, and leaves the running one alone', async () => {
    const waiting = new AbortController();
    const running = engine.usage();
    const dropped = engine.render(request, waiting.signal);
    waiting.abort(new Error('cancelled'));
    await expect(dropped).rejects.toThrow('cancelled');
    expect((await running).modelMs).toBeGreaterThan(0);
  });

  it('kills the child when a running call is aborted, and starts another', async () => {
    await engine.usage();
    const running = new AbortController();
    const killed = engine.render({ ...request, photoId: 'another' }, running.signal);
    setImmediate(() => running.abort(new Error('too slow')));
    await expect(killed).rejects.toThrow('too slow');
    expect((await engine.usage()).modelMs).toBe(0);
  });

  it('refuses calls once it is closed', async () => {
    await engine.close();
    await expect(engine.render(request)).rejects.toThrow('closed');
  });
});
