import fc from 'fast-check';
import { fakeApi, NO_CONNECTION, refusal } from '@/__tests__/support/fakeApi';
import { createProductSaver } from '../productSaver';

jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('crypto').randomUUID() }));

const OPENED_WITH = 50;
const fate = fc.constantFrom('answered', 'request lost', 'answer lost', 'limited');

test('whatever is lost on the way, stock ends as last typed, less what was sold', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.integer({ min: 30, max: 99 }), { minLength: 1, maxLength: 5 }),
      fc.array(fate, { maxLength: 8 }),
      async (typedStocks, plannedFates) => {
        const fates = [...plannedFates];
        const shop = { stock: OPENED_WITH, sold: 0, lastKey: '' };
        fakeApi({
          'PATCH /products/p': ({ body, headers }) => {
            const outcome = fates.shift() ?? 'answered';
            shop.stock--;
            shop.sold++;
            if (outcome === 'limited') return refusal('rate_limited');
            const isNew = headers['Idempotency-Key'] !== shop.lastKey;
            if (outcome !== 'request lost' && isNew && body.variants) {
              shop.lastKey = headers['Idempotency-Key'];
              shop.stock += body.variants[0].stock - body.variants[0].stockSeen;
            }
            return outcome === 'answered' ? { id: 'p' } : NO_CONNECTION;
          },
        });

        const save = createProductSaver({ id: 'p', input: { variants: [] } });
        let typed;
        let saved = false;
        for (let press = 0; !saved; press++) {
          typed = typedStocks[press % typedStocks.length];
          const variants = [{ id: 'v', size: 'M', stock: typed, stockSeen: OPENED_WITH }];
          saved = await save({ variants }).then(Boolean, () => false);
        }
        expect(shop.stock).toBe(typed - shop.sold);
      },
    ),
    { seed: 1 },
  ));
