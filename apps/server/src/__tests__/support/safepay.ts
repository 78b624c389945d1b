import { once } from 'node:events';

/** What SafePay's stand-in has on its books for a checkout or an order. */
export const trackerOf = (shop, { paymentRef }) => shop.sandbox.safePay.trackerOf(paymentRef);

/** Charges the payer, and gives the event whose webhook has not been sent. */
export const chargeSilently = (shop, { paymentRef }) =>
  shop.sandbox.safePay.attempt(paymentRef, 'approve');

/** Runs `work` while nothing listens at SafePay's address. */
export async function whileSafePayIsDown(shop, work) {
  const { server } = shop.sandbox.safePay.server;
  const { port, address } = server.address();
  const closed = once(server.close(), 'close');
  server.closeAllConnections();
  await closed;
  try {
    return await work();
  } finally {
    await once(server.listen(port, address), 'listening');
  }
}

/** SafePay acts on the next refund, but its answer never arrives. */
export function loseRefundAnswer(shop) {
  const { server } = shop.sandbox.safePay.server;
  server.prependListener('request', function lose(request, response) {
    if (!request.url.endsWith('/refund')) return;
    server.off('request', lose);
    response.end = () => request.socket.destroy();
  });
}

/** Runs `work` while SafePay answers every look-up of a tracker with `status`. */
export async function whileLookUpsFail(shop, status, work) {
  const { server } = shop.sandbox.safePay.server;
  function spoil({ url }, response) {
    if (!url.startsWith('/reporter/')) return;
    const writeHead = response.writeHead.bind(response);
    response.writeHead = (_status, ...rest) => writeHead(status, ...rest);
  }
  server.prependListener('request', spoil);
  return work().finally(() => server.off('request', spoil));
}
