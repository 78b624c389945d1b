import type { CollarPoints, Product, Sleeve } from '@ar-clothing/contract';

/** A product that live try-on can hang from the shoulders. */
export type Wearable = {
  product: Product;
  cutoutKey: string;
  collar: CollarPoints;
  sleeve: Sleeve;
};

export function wearableOf(product: Product): Wearable | undefined {
  if (product.tryOn?.status !== 'ready') return undefined;
  const { cutoutKey, collar, sleeve } = product.tryOn;
  return cutoutKey && collar ? { product, cutoutKey, collar, sleeve } : undefined;
}
