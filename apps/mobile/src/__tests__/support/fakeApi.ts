import { ERROR_STATUS } from '@ar-clothing/contract';
import { AxiosError } from 'axios';
import { http } from '@/services/client';

class Refusal {
  constructor(
    readonly status,
    readonly data,
  ) {}
}

/** An error answer, with the status that the contract gives its code. */
export const refusal = (code, message = code, details = {}) =>
  new Refusal(ERROR_STATUS[code], { code, message, ...details });

/** No answer at all. */
export const NO_CONNECTION = Symbol('no connection');

export const page = (items, nextCursor = null) => ({ items, nextCursor });

/**
 * Answers the client's calls from a table such as `{ 'GET /cart': cart }`. An answer is a body, a
 * `refusal`, `NO_CONNECTION`, or a function of the request that returns one. Change `routes`
 * to answer differently later; `sent('POST /x')` lists the requests made.
 */
export function fakeApi(table = {}) {
  const routes = {
    'GET /config': {
      currency: 'PKR',
      timeZone: 'Asia/Karachi',
      googleStandIn: null,
      deliveryFeeMinor: 200,
      privacyPolicyUrl: null,
      supportEmail: null,
    },
    ...table,
  };
  const requests = [];
  http.defaults.adapter = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = { route, body, params: config.params, headers: config.headers, config };
    requests.push(request);
    const entry = route in routes ? routes[route] : refusal('not_found', `No fake for ${route}`);
    const answer = typeof entry === 'function' ? await entry(request) : entry;
    if (answer === NO_CONNECTION) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    if (answer instanceof Refusal) throw new AxiosError('Refused', undefined, config, {}, answer);
    return { status: 200, data: answer, headers: {}, config };
  };
  return { routes, sent: (route) => requests.filter((request) => request.route === route) };
}
