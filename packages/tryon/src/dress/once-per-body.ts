import type { Body } from '../body/types.ts';

/** Remembers work that depends on the photo alone, for as long as its body is remembered. */
export function oncePerBody<T>(work: (body: Body) => T): (body: Body) => T {
  const results = new WeakMap<Body, T>();
  return (body) => {
    const result = results.get(body) ?? work(body);
    results.set(body, result);
    return result;
  };
}
