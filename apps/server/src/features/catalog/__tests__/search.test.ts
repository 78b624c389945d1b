import { matchProduct, readSearch } from '@ar-clothing/contract';
import { like } from 'drizzle-orm';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { categoryNamed, publish, SHOP } from '../../../__tests__/support/catalog.ts';
import { ok } from '../../../__tests__/support/client.ts';
import { useShop } from '../../../__tests__/support/shop.ts';
import { searchTermsOf } from '../search-terms.ts';
import { products } from '../tables.ts';

const shop = useShop();

/** From the newest, as Shop shows them. */
const RANGE = [
  ['Lahore sweatshirt', 'Knitwear', 'Loom & Co'],
  ['Steel-blue jeans', 'Trousers', 'Loom & Co'],
  ['Short-sleeve shirt', 'Shirts', 'Loom & Co'],
  ['Women’s sundress', 'Dresses', 'Amina’s Studio'],
  ['Sunset tee', 'Tops', 'Amina’s Studio'],
  ['Men’s T-Shirt', 'Tops', 'Loom & Co'],
  ['Cable jumper', 'Knitwear', 'Amina’s Studio'],
  ['Gray hoody', 'Jackets', 'Loom & Co'],
  ['Twill cut-offs', 'Shorts', 'Loom & Co'],
  ['Lawn kameez', 'Suits', 'Amina’s Studio'],
];
const retailers = {};

beforeAll(async () => {
  for (const name of new Set(RANGE.map(([, , shopName]) => shopName))) {
    retailers[name] = await shop.as('retailer');
    await ok(retailers[name].put('/shop', { ...SHOP, name }));
  }
  for (const [name, category, shopName] of RANGE.toReversed()) {
    const { id: categoryId } = await categoryNamed(shop.nobody, category);
    await publish(retailers[shopName], { name, categoryId });
  }
});

const search = (query) => ok(shop.nobody.get(`/products?${new URLSearchParams(query)}`));
const found = async (q) => (await search({ q })).items.map(({ name }) => name);

function foundOffline(q) {
  const matching = (match) =>
    RANGE.filter(
      ([name, ...labels]) => matchProduct(readSearch(q), name, labels.join(' ')) === match,
    );
  return [...matching('whole'), ...matching('part')].map(([name]) => name);
}

test.each([
  ['trousers', ['Steel-blue jeans']],
  ['pants', ['Steel-blue jeans']],
  ['dresses', ['Women’s sundress']],
  ['knitwear', ['Lahore sweatshirt', 'Cable jumper']],
  ['knit', ['Lahore sweatshirt', 'Cable jumper']],
  ['sweaters', ['Cable jumper']],
  ['t-shirt', ['Sunset tee', 'Men’s T-Shirt']],
  ['T shirts', ['Sunset tee', 'Men’s T-Shirt']],
  ['tee', ['Sunset tee', 'Men’s T-Shirt']],
  ['shirt', ['Short-sleeve shirt', 'Lahore sweatshirt', 'Men’s T-Shirt']],
  ['shorts', ['Twill cut-offs', 'Short-sleeve shirt']],
  ['men', ['Men’s T-Shirt', 'Women’s sundress']],
  ['grey hoodies', ['Gray hoody']],
  ['kurta', ['Lawn kameez']],
  ['dress for women', ['Women’s sundress']],
  ["amina's studio", ['Women’s sundress', 'Sunset tee', 'Cable jumper', 'Lawn kameez']],
  ['loom knitwear', ['Lahore sweatshirt']],
  ['loom dresses', []],
])('%j finds %j, online and offline', async (q, names) => {
  expect(await found(q)).toEqual(names);
  expect(foundOffline(q)).toEqual(names);
});

test('a search within a category keeps to it', async () => {
  const { id: categoryId } = await categoryNamed(shop.nobody, 'Knitwear');
  expect((await search({ q: 'shirt', categoryId })).items).toMatchObject([{ name: RANGE[0][0] }]);
});

test('a shop is found by its new name at once, and no longer by the old', async () => {
  await ok(retailers['Amina’s Studio'].put('/shop', { ...SHOP, name: 'Zari' }));
  expect([(await found('zari')).length, await found('studio')]).toEqual([4, []]);
});

test('pages run through the whole words and then the rest, each product once', async () => {
  const [model] = await shop.db.select().from(products).limit(1);
  const wholeOrNot = fc.array(fc.boolean(), { maxLength: 65, size: 'max' });
  await fc.assert(
    fc.asyncProperty(wholeOrNot, fc.integer({ min: 0, max: 25 }), async (flags, newestPartial) => {
      const names = [...flags, ...Array(newestPartial + 1).fill(false)].map(
        (isWhole, n) => `${isWhole ? 'Cap' : 'Cape'} ${n}`,
      );
      await shop.db.delete(products).where(like(products.name, 'Cap%'));
      await shop.db.insert(products).values(
        names.map((name) => {
          const row = { ...model, id: undefined, seq: undefined, name };
          return { ...row, searchTerms: searchTermsOf(row) };
        }),
      );
      const seen = [];
      for (let cursor = ''; cursor !== null;) {
        const page = await search({ q: 'cap', cursor });
        seen.push(...page.items.map(({ name }) => name));
        cursor = page.nextCursor;
      }
      const newest = (word) => names.filter((name) => name.startsWith(word)).reverse();
      expect(seen).toEqual([...newest('Cap '), ...newest('Cape ')]);
    }),
    { seed: 1, numRuns: 20 },
  );
});

test('terms that a migration marked as stale are written anew', async () => {
  await shop.db.update(products).set({ searchTerms: '', hasStaleTerms: true });
  await shop.advanceClock(0);
  expect(await found('trousers')).toEqual(['Steel-blue jeans']);
});
