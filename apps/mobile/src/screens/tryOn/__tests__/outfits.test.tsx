import './deviceMocks';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { page, refusal } from '@/__tests__/support/fakeApi';
import { press } from '@/__tests__/support/render';
import { sampleProduct } from '@/__tests__/support/samples';
import { DONE, job, layOut, openTryOn, pass, POLL, product, shows, SUBMIT } from './tryOnPhone';

const garment = (name, cut) =>
  sampleProduct({ id: name, name, tryOn: { ...product.tryOn, ...cut } });
const jeans = garment('Jeans', { kind: 'trousers', sleeve: 'none', length: 'ankle' });
const sundress = garment('Sundress', { kind: 'dress', sleeve: 'none', length: 'knee' });

async function touch(role, name) {
  await act(async () => fireEvent.press(screen.getByRole(role, { name })));
  await pass(0);
}

/** The tee's result is on screen. */
async function openResult(result = DONE) {
  const opened = openTryOn({
    'GET /products': page([product, jeans, sundress]),
    'GET /products/Jeans': jeans,
    'GET /products/Sundress': sundress,
    'GET /tryon': page([result]),
    [POLL]: result,
  });
  await press('Use last photo');
  await pass(0);
  await layOut();
  return opened;
}

const showsTheTee = () =>
  expect(screen.getByLabelText('You, wearing Striped tee')).toBeOnTheScreen();

test('a refusal leaves the strip, dims that kind, and leads back to the last result', async () => {
  const { routes, sent } = await openResult();
  const refused = job({
    id: 'job-2',
    productId: 'Jeans',
    status: 'failed',
    error: 'body_not_visible',
    reason: 'no_hips',
    unfitKinds: ['trousers', 'skirt'],
  });
  Object.assign(routes, { [SUBMIT]: refused, 'GET /tryon': page([refused, DONE]) });
  await touch('radio', 'Jeans');
  shows('We need to see more of you');
  await touch('radio', /^Jeans, This photo doesn't show enough/);
  await press('Last result');
  showsTheTee();
  expect(sent(SUBMIT)).toHaveLength(2);
});

test('Cancel goes back to the result that was on screen', async () => {
  const { routes, sent } = await openResult();
  const next = job({ id: 'job-2', productId: 'Jeans' });
  Object.assign(routes, { [SUBMIT]: next, 'GET /tryon/job-2': next, 'DELETE /tryon/job-2': {} });
  await touch('radio', 'Jeans');
  await press('Cancel');
  showsTheTee();
  expect(sent('DELETE /tryon/job-2')).toHaveLength(1);
});

test('when what was kept on has left the shop, the other half can be tried alone', async () => {
  const { routes, sent } = await openResult();
  routes[SUBMIT] = refusal('not_found', 'Gone', { fields: { withProductId: 'Gone' } });
  await touch('switch', /Keep this on/);
  expect(screen.queryByRole('radio', { name: 'Sundress' })).toBeNull();
  await touch('radio', 'Jeans');
  shows('What you kept on is no longer available');
  await press('Try it alone');
  expect(sent(SUBMIT).map(({ body }) => body.withProductId)).toEqual([
    undefined,
    product.id,
    undefined,
  ]);
});

test('a yes to bare arms is no yes to bare legs', async () => {
  const { sent } = await openResult({ ...DONE, advice: ['covered_arms'] });
  await press('Show arms');
  await pass(0);
  await touch('radio', 'Sundress');
  expect(sent(SUBMIT).map(({ body }) => body.bare)).toEqual([false, true, false]);
});
