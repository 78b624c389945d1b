import { PRODUCT, type Product, type ProductInput, type ProductPatch } from '@ar-clothing/contract';
import { subDays } from 'date-fns';
import { and, eq, lte } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import { invalidField, notFound } from '../../platform/errors.ts';
import type { Platform } from '../../platform/platform.ts';
import { digest } from '../../platform/tokens.ts';
import { lockUser } from '../accounts/users.ts';
import { claimMedia } from '../media/store.ts';
import { attachGarment } from '../garments/attach.ts';
import { announceListing } from './announcements.ts';
import { categoryFor } from './categories.ts';
import { viewProduct } from './products.ts';
import { saveVariants } from './save-variants.ts';
import { searchTermsOf } from './search-terms.ts';
import { products, productSaves, type ProductRow } from './tables.ts';
import { checkNotTakenDown } from './takedown.ts';

export interface Saver {
  retailerId: string;
  /** The request's Idempotency-Key. */
  saveKey?: string;
}

function checkPublishable({ variants, coverKey }: Product): void {
  if (variants.length === 0) throw invalidField('variants', 'Add at least one size to publish');
  if (!coverKey) throw invalidField('photoKeys', 'Add a photo or a try-on image to publish');
}

async function applyPatch(
  platform: Platform,
  tx: Db,
  before: ProductRow,
  { variants, sizesSeen, tryOn, ...fields }: ProductPatch,
): Promise<Product> {
  const now = platform.clock.now();
  const { id, retailerId } = before;
  const wanted = { ...before, ...fields };
  if (wanted.status === 'active') checkNotTakenDown(before);
  const { defaultCut } = await categoryFor(tx, wanted.categoryId, before.categoryId);

  const photos = { keys: fields.photoKeys ?? [], ownerId: retailerId, field: 'photoKeys' };
  await claimMedia(tx, now, { ...photos, purpose: 'product' });
  const hasNewCategory = wanted.categoryId !== before.categoryId;
  const listing = { ...before, categoryCut: defaultCut, hasNewCategory };
  const garmentId = tryOn && (await attachGarment(platform, tx, tryOn, listing));
  if (variants) await saveVariants(tx, id, variants, sizesSeen);

  await tx
    .update(products)
    .set({
      ...fields,
      garmentId,
      searchTerms: searchTermsOf(wanted),
    })
    .where(eq(products.id, id));

  const product = await viewProduct(tx, id, retailerId);
  if (product.status === 'active') {
    checkPublishable(product);
    await announceListing(platform, tx, before, product.priceMinor);
  }
  return product;
}

/** Runs a save, unless one with this key was made already: its answer may have been lost. */
const saveOnce = (
  { db, clock }: Platform,
  { retailerId, saveKey }: Saver,
  save: (tx: Db) => Promise<Product>,
): Promise<Product> =>
  db.transaction(async (tx) => {
    await lockUser(tx, retailerId);
    if (!saveKey) return save(tx);
    const keyHash = digest(`${retailerId} ${saveKey}`);
    const [made] = await tx.select().from(productSaves).where(eq(productSaves.keyHash, keyHash));
    if (made) return viewProduct(tx, made.productId, retailerId);
    const product = await save(tx);
    await tx.insert(productSaves).values({ keyHash, productId: product.id, savedAt: clock.now() });
    return product;
  });

export async function dropOldSaveKeys({ db, clock }: Platform): Promise<void> {
  const cutoff = subDays(clock.now(), PRODUCT.keepSaveKeyDays);
  await db.delete(productSaves).where(lte(productSaves.savedAt, cutoff));
}

export const createProduct = (platform: Platform, saver: Saver, input: ProductInput) =>
  saveOnce(platform, saver, async (tx) => {
    const [draft] = await tx
      .insert(products)
      .values({
        retailerId: saver.retailerId,
        categoryId: (await categoryFor(tx, input.categoryId)).id,
        name: input.name,
        priceMinor: input.priceMinor,
        currency: platform.settings.currency,
        searchTerms: '',
        createdAt: platform.clock.now(),
      })
      .returning();
    return applyPatch(platform, tx, draft, input);
  });

export const changeProduct = (platform: Platform, saver: Saver, id: string, patch: ProductPatch) =>
  saveOnce(platform, saver, async (tx) => {
    const [before] = await tx
      .select()
      .from(products)
      .where(and(eq(products.id, id), eq(products.retailerId, saver.retailerId)));
    if (!before) throw notFound('product');
    return applyPatch(platform, tx, before, patch);
  });
