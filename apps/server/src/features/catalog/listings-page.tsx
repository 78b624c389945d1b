import {
  formatMoney,
  MAX_TAKEDOWN_REASON,
  mediaPath,
  PRODUCT,
  productQuerySchema,
  requiredText,
  type Product,
} from '@ar-clothing/contract';
import type { Platform } from '../../platform/platform.ts';
import { Action, ROWS_SHOWN, Table, type OfficePage } from '../admin/office-page.tsx';
import { readField } from './office-fields.ts';
import { browseProducts, loadProducts } from './products.ts';
import { isTakenDown, putBack, takeDown } from './takedown.ts';

const reasonSchema = requiredText(MAX_TAKEDOWN_REASON);
const searchSchema = productQuerySchema.pick({ q: true, cursor: true }).catch({});

/** A product's name goes with its retailer's account, as the shop's does. */
const named = ({ retailerId, name, shopName }: Product) => ({
  id: retailerId,
  name: `“${name}” (${shopName})`,
});

const onSaleRow = ({ id, coverKey, name, shopName, priceMinor, currency }: Product) => [
  coverKey && (
    <a href={mediaPath(coverKey)}>
      <img src={mediaPath(coverKey, 'thumb')} alt={name} height={64} />
    </a>
  ),
  name,
  shopName,
  formatMoney(priceMinor, currency),
  <Action name="take-down" id={id} label="Take down" secondary>
    <input
      name="reason"
      aria-label="Reason, for the retailer"
      placeholder="Reason, for the retailer"
      maxLength={MAX_TAKEDOWN_REASON}
      required
    />
  </Action>,
];

export const listingsPage = (platform: Platform): OfficePage => ({
  slug: 'listings',
  title: 'Listings',

  actions: {
    async 'take-down'(id, { reason }) {
      const product = await takeDown(platform, id, readField('Reason', reasonSchema, reason));
      return { did: 'Took down', person: named(product) };
    },
    async 'put-back'(id) {
      const { product, goesOnSale } = await putBack(platform, id);
      const did = goesOnSale ? 'Put back on sale' : 'Allowed its retailer to publish';
      return { did, person: named(product) };
    },
  },

  async render(query) {
    const { q = '', cursor } = searchSchema.parse(query);
    const { items, nextCursor } = await browseProducts(platform.db, { q, cursor });
    const takenDown = await loadProducts(platform.db, isTakenDown, ROWS_SHOWN);
    return (
      <>
        <form method="get" role="search">
          <p>
            <input
              type="search"
              name="q"
              value={q}
              aria-label="Product or shop"
              placeholder="Product or shop"
              maxLength={PRODUCT.maxSearch}
            />{' '}
            <button class="secondary">Search</button>
          </p>
        </form>
        <Table
          empty={q ? 'No product on sale matches.' : 'No product is on sale.'}
          headings={['Picture', 'Product', 'Shop', 'Price', 'Decision']}
          rows={items.map(onSaleRow)}
        />
        {nextCursor && (
          <p>
            <a href={`?${new URLSearchParams({ q, cursor: nextCursor })}`}>More products</a>
          </p>
        )}
        <h2>Taken down</h2>
        <Table
          empty="No listing has been taken down."
          headings={['Product', 'Shop', 'Reason', 'Decision']}
          rows={takenDown.map(({ id, name, shopName, takenDownReason }) => [
            name,
            shopName,
            takenDownReason,
            <Action name="put-back" id={id} label="Put back" secondary />,
          ])}
        />
      </>
    );
  },
});
