import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { drawFigure, drawGarment } from '@ar-clothing/tryon/drawn';
import { launchSandbox } from '../../apps/server/src/__tests__/support/command.ts';
import { createDatabase, onPostgres } from '../../apps/server/src/__tests__/support/database.ts';
import {
  publishWearable,
  setTryOnMode,
  untilChecked,
} from '../../apps/server/src/__tests__/support/tryon.ts';
import { fakeCameraFlags, frameOf, writeFilm } from './fake-camera.ts';
import { test as base } from './fixtures.ts';
import { openTryOn } from './try-on.ts';

const TEE = { kind: 'top', sleeve: 'short', length: 'hip' };
const TROUSERS = { kind: 'trousers', sleeve: 'none', length: 'ankle' };
const RACK = {
  'Green shorts': { ...TROUSERS, length: 'thigh', colour: '#20a030' },
  'Green trousers': { ...TROUSERS, colour: '#20a030' },
  'Blue tee': { ...TEE, colour: '#2040d0' },
  'Red tee': { ...TEE, colour: '#d02020' },
};

/** Where the fake camera shows the drawn figure. */
export const IN_CAMERA = { left: 14, top: 10, zoom: 0.9 };

/** These tests share one shop, whose engine is warm and has read the rack. Each has its own shopper. */
export const test = base.extend({
  folder: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const folder = await mkdtemp(join(tmpdir(), 'ar-fitting-'));
      await use(folder);
      await rm(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],

  launchOptions: async ({ launchOptions, folder }, use) => {
    const film = join(folder, 'camera.mjpeg');
    await writeFilm(film, [[await frameOf(await drawFigure({ framing: 'half' }), IN_CAMERA), 0.1]]);
    await use({ ...launchOptions, args: fakeCameraFlags(film) });
  },

  room: [
    async ({ folder }, use) => {
      const database = onPostgres ? await createDatabase() : undefined;
      const flags = database ? ['--data', join(folder, 'data')] : ['--memory'];
      const shop = await launchSandbox(flags, { env: { DATABASE_URL: database?.url ?? '' } });
      const retailer = await shop.as('retailer');
      const rack = {};
      for (const [name, design] of Object.entries(RACK)) {
        rack[name] = await publishWearable(retailer, await drawGarment(design), { name });
      }
      for (const { tryOn } of Object.values(rack)) await untilChecked(retailer, tryOn);
      await use({ shop, retailer, rack });
      await shop.stop();
      await database?.drop();
    },
    { scope: 'worker', timeout: 300_000 },
  ],

  async shop({ room: { shop } }, use) {
    await use(shop);
    await setTryOnMode(shop, 'real');
  },

  /** A new customer on the try-on screen of this product. */
  tryOn: ({ shop, phone }, use) =>
    use(async (productName = 'Red tee', contextOptions) => {
      const customer = await shop.as('customer');
      const page = await phone(customer, contextOptions);
      await openTryOn(page, productName);
      return { page, customer };
    }),
});

export { expect } from './fixtures.ts';
