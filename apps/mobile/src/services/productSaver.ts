import type { Product, ProductInput, ProductPatch, VariantInput } from '@ar-clothing/contract';
import { hashKey } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { ApiError } from '@/utils/errors';
import { sizeKey } from '@/utils/productForm';
import { api } from './client';

type Attempt = { key: string; input: ProductInput; body: ProductPatch };

/** A limit or a server fault says nothing of whether an earlier copy was saved. */
const wasRefused = (error: unknown) =>
  error instanceof ApiError &&
  !!error.status &&
  error.status < 500 &&
  error.code !== 'rate_limited';

/** Only what the retailer changed, so that the rest keeps what another device has saved. */
function changesSince(before: ProductInput, input: ProductInput): ProductPatch {
  const changes: ProductPatch = Object.fromEntries(
    (Object.keys(input) as (keyof ProductInput)[])
      .filter((field) => hashKey([input[field]]) !== hashKey([before[field]]))
      .map((field) => [field, input[field]]),
  );
  const sizesSeen = changes.variants && before.variants?.map(({ size }) => size);
  return { ...changes, sizesSeen };
}

/**
 * Saves one editor's product. A save applies stock as a difference, so it must never count twice:
 * one that got no answer is first sent again under its own key, and later edits start from it.
 */
export function createProductSaver(opened?: { id: string; input: ProductInput }) {
  let saved = opened;
  let unanswered: Attempt | undefined;
  let applied: VariantInput[] | undefined;

  async function send(attempt: Attempt) {
    const options = { headers: { 'Idempotency-Key': attempt.key } };
    unanswered = attempt;
    try {
      const product = await (saved
        ? api.patch<Product>(`/products/${saved.id}`, attempt.body, options)
        : api.post<Product>('/products', attempt.body, options));
      saved = { id: product.id, input: attempt.input };
      applied = attempt.input.variants ?? [];
      unanswered = undefined;
      return product;
    } catch (error) {
      if (wasRefused(error)) unanswered = undefined;
      throw error;
    }
  }

  function sinceApplied(row: VariantInput): VariantInput {
    const earlier = applied?.find(({ size }) => sizeKey(size) === sizeKey(row.size));
    return { ...row, stockSeen: earlier?.stock };
  }

  return async function save(input: ProductInput) {
    if (unanswered) {
      await send(unanswered).catch((error) => {
        if (!wasRefused(error)) throw error;
      });
    }
    const body = saved ? changesSince(saved.input, input) : input;
    const variants = applied ? body.variants?.map(sinceApplied) : body.variants;
    return send({ key: randomUUID(), input, body: { ...body, variants } });
  };
}
