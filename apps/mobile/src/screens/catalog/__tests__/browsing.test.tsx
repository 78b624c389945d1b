import { act, screen, waitFor } from '@testing-library/react-native';
import { fakeApi, NO_CONNECTION, page, refusal } from '@/__tests__/support/fakeApi';
import { press, renderScreen, setOnline, type } from '@/__tests__/support/render';
import { sampleCategory, sampleProduct, sampleUser } from '@/__tests__/support/samples';
import { cartQuery } from '@/services/cartService';
import { queryClient } from '@/services/queryClient';
import { wishlistKey } from '@/services/wishlistService';
import { startSession } from '@/stores/session';
import { ProductDetailScreen } from '../ProductDetailScreen';
import { ShopScreen } from '../ShopScreen';
import { WishlistScreen } from '../WishlistScreen';

const tee = sampleProduct();
const dress = sampleProduct({ id: 'product-2', name: 'Red dress', tryOnImageUrl: null });
const shopApi = (routes) =>
  fakeApi({ 'GET /categories': page([sampleCategory]), 'GET /wishlist': page([]), ...routes });

test('a failed load, an empty shop and a search without matches each say so', async () => {
  const api = shopApi({ 'GET /products': refusal('internal') });
  renderScreen(ShopScreen);
  await screen.findByText("Couldn't load");
  api.routes['GET /products'] = page([]);
  await press('Retry');
  await screen.findByText('No products yet');
  await type('Search products', ' silk ');
  await screen.findByText('No matches');
  expect(api.sent('GET /products').at(-1).params.q).toBe('silk');
});

test('the next page joins the grid', async () => {
  shopApi({ 'GET /products': ({ params }) => (params.cursor ? page([dress]) : page([tee], '7')) });
  renderScreen(ShopScreen);
  await press('Show more');
  await screen.findByText('Red dress');
  expect(screen.getByText('Striped tee')).toBeOnTheScreen();
  expect(screen.getAllByText('Try-on')).toHaveLength(1);
});

test('without a connection, search looks through the products already held', async () => {
  const api = shopApi({ 'GET /products': page([tee, dress]) });
  renderScreen(ShopScreen);
  await screen.findByText('Striped tee');
  api.routes['GET /products'] = NO_CONNECTION;
  await type('Search products', 'DRES');
  await waitFor(() => expect(screen.queryByText('Striped tee')).toBeNull());
  expect(await screen.findByText('Red dress')).toBeOnTheScreen();
});

test('without a connection, search knows everyday words, and no match is not a failure', async () => {
  const sweatshirt = sampleProduct({ id: 'product-3', name: 'Sweatshirt', shopName: 'Loom' });
  const shirt = sampleProduct({ id: 'product-4', name: 'Linen shirt', categoryId: 'hidden' });
  const api = shopApi({ 'GET /products': page([sweatshirt, tee, shirt]) });
  renderScreen(ShopScreen);
  await screen.findByText('Striped tee');
  api.routes['GET /products'] = NO_CONNECTION;
  const shown = () =>
    screen
      .queryAllByText(/^(Sweatshirt|Striped tee|Linen shirt)$/)
      .map(({ children }) => children[0]);
  for (const [search, names] of [
    ['T-shirts', ['Striped tee']],
    ['shirt', ['Linen shirt', 'Sweatshirt']],
    ['tops', ['Sweatshirt', 'Striped tee']],
    ['loom', ['Sweatshirt']],
  ]) {
    await type('Search products', search);
    await waitFor(() => expect(shown()).toEqual(names));
  }
  await type('Search products', 'silk');
  await screen.findByText(/Only the products saved on this phone/);
  expect(screen.queryByText("Couldn't load")).toBeNull();
});

test('the wishlist comes a page at a time, and hearts know all of it', async () => {
  const first = { ...page([{ product: tee }], 'next'), productIds: [tee.id, dress.id] };
  const api = shopApi({
    'GET /products': page([dress]),
    'GET /wishlist': ({ params }) => (params.cursor ? page([{ product: dress }]) : first),
  });
  renderScreen(ShopScreen);
  await screen.findByRole('button', { name: 'Remove from wishlist' });
  expect(api.sent('GET /wishlist').map(({ params }) => params)).toEqual([{ limit: 20 }]);

  renderScreen(WishlistScreen);
  await press('Show more');
  await screen.findByText('Red dress');
  expect(screen.getByText('Striped tee')).toBeOnTheScreen();
});

test("a product that only the customer's own checkout holds is not sold out", async () => {
  const last = sampleProduct({ variants: [{ id: 'variant-1', size: 'M', stock: 0 }] });
  shopApi({ 'GET /products': page([last]) });
  renderScreen(ShopScreen);
  await screen.findByText('Sold out');
  const holds = [{ paymentRef: 'track_1', variantId: 'variant-1', qty: 1 }];
  act(() => void queryClient.setQueryData(cartQuery.queryKey, { lines: [], holds }));
  await waitFor(() => expect(screen.queryByText('Sold out')).toBeNull());
});

test("Shop's header opens My try-ons", async () => {
  shopApi({ 'GET /products': page([]) });
  const { currentRoute } = renderScreen(ShopScreen, { routes: ['MyTryOns'] });
  await press('My try-ons');
  expect(currentRoute().name).toBe('MyTryOns');
});

test('a heart that could not be saved empties again', async () => {
  const api = shopApi({ 'GET /products': page([tee]), 'PUT /wishlist/product-1': NO_CONNECTION });
  renderScreen(ShopScreen);
  await screen.findByText('Striped tee');
  api.routes['GET /wishlist'] = NO_CONNECTION;
  await press('Add to wishlist');
  await screen.findByText(/Can't reach the server/);
  expect(await screen.findByRole('button', { name: 'Add to wishlist' })).toBeOnTheScreen();
});

test("a removal that fails after its user has left stays out of the next one's wishlist", async () => {
  const api = shopApi({
    'GET /products': page([tee]),
    'GET /wishlist': { ...page([{ product: tee }]), productIds: [tee.id] },
    'DELETE /wishlist/product-1': async () => {
      api.routes['GET /wishlist'] = NO_CONNECTION;
      await startSession({ token: 'second', user: sampleUser({ id: 'another' }) });
      return NO_CONNECTION;
    },
  });
  renderScreen(ShopScreen);
  await screen.findByRole('button', { name: 'Remove from wishlist' });
  const failed = new Promise((resolve) =>
    queryClient.getMutationCache().subscribe(({ action }) => action?.type === 'error' && resolve()),
  );
  await press('Remove from wishlist');
  await act(() => failed);
  expect(queryClient.getQueryData(wishlistKey)).toBeUndefined();
});

function openDetail(answer) {
  shopApi({ 'GET /products/product-1': answer });
  renderScreen(ProductDetailScreen, { params: { productId: 'product-1' } });
}

test('offline, both kinds of try-on are disabled', async () => {
  openDetail(tee);
  expect(await screen.findByRole('button', { name: 'Try on photo' })).toBeEnabled();
  await setOnline(false);
  expect(screen.getByRole('button', { name: 'Try on photo' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Try on live' })).toBeDisabled();
});

test('a product without a try-on image offers neither try-on', async () => {
  openDetail(dress);
  await screen.findByText('Red dress');
  expect(screen.queryByText(/Try on/)).toBeNull();
});

test('a withdrawn product says so', async () => {
  openDetail(refusal('not_found'));
  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});
