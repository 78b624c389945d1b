import type { Product, ProductInput, VariantInput } from '@ar-clothing/contract';
import { randomUUID } from 'expo-crypto';
import { ApiError } from '@/utils/errors';
import { api } from './client';

type Attempt = { key: string; input: ProductInput };

/** A limit or a server fault says nothing of whether an earlier copy was saved. */
const wasRefused = (error: unknown) =>
  error instanceof ApiError &&
  !!error.status &&
  error.status < 500 &&
  error.code !== 'rate_limited';

/**
 * Saves one editor's product. A save applies stock as a difference, so it must never count twice:
 * one that got no answer is first sent again under its own key, and later edits start from it.
 */
export function createProductSaver(openedId?: string) {
  let productId = openedId;
  let unanswered: Attempt | undefined;
  let applied: VariantInput[] = [];

  async function send(attempt: Attempt) {
    const options = { headers: { 'Idempotency-Key': attempt.key } };
    unanswered = attempt;
    try {
      const product = await (productId
        ? api.patch<Product>(`/products/${productId}`, attempt.input, options)
        : api.post<Product>('/products', attempt.input, options));
      productId = product.id;
      applied = attempt.input.variants ?? [];
      unanswered = undefined;
      return product;
    } catch (error) {
      if (wasRefused(error)) unanswered = undefined;
      throw error;
    }
  }

  function sinceApplied(row: VariantInput): VariantInput {
    const earlier = applied.find(({ id, size }) => (row.id ? id === row.id : size === row.size));
    return earlier ? { ...row, stockSeen: earlier.stock } : row;
  }

  return async function save(input: ProductInput) {
    if (unanswered) {
      await send(unanswered).catch((error) => {
        if (!wasRefused(error)) throw error;
      });
    }
    const variants = input.variants?.map(sinceApplied);
    return send({ key: randomUUID(), input: { ...input, variants } });
  };
}
