import type { Body } from '../body/types.ts';

/** Remembers work that depends on the photo alone, for as long as its body is remembered. */
export function oncePerBody<T, Rest extends unknown[]>(
  work: (body: Body, ...rest: Rest) => T,
): (body: Body, ...rest: Rest) => T {
  const results = new WeakMap<Body, T>();
  return (body, ...rest) => {
    const result = results.get(body) ?? work(body, ...rest);
    results.set(body, result);
    return result;
  };
}
