import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { hasCode } from '@/utils/errors';
import { listedProducts, useCategories, useProducts } from './use-catalog';
import { useRefetchOnFocus } from '@/hooks/ui/use-refetch-on-focus';

const TYPING_PAUSE_MS = 250;

export function useShopBrowsing() {
  const client = useQueryClient();
  const [typed, setTyped] = useState('');
  const [search, setSearch] = useState('');
  const [categoryId, setCategoryId] = useState<string>();

  useEffect(() => {
    const timer = setTimeout(() => setSearch(typed.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  const categories = useCategories();
  const products = useProducts({ categoryId, q: search || undefined });
  useRefetchOnFocus(products.refetch);

  /** Without a connection, the filter runs over the products that the phone already holds. */
  function heldMatches() {
    const words = search.toLowerCase().split(/\s+/);
    const matches = listedProducts(client).filter(
      (product) =>
        (!categoryId || product.categoryId === categoryId) &&
        words.every((word) => `${product.name} ${product.colour}`.toLowerCase().includes(word)),
    );
    const distinct = [...new Map(matches.map((product) => [product.id, product])).values()];
    return distinct.length > 0 ? distinct : undefined;
  }

  return {
    typed,
    setTyped,
    search,
    categoryId,
    setCategoryId,
    categories: categories.data ?? [],
    products: {
      ...products,
      data: products.data ?? (hasCode(products.error, 'network') ? heldMatches() : undefined),
      refetch: () => Promise.all([products.refetch(), categories.refetch()]),
    },
  };
}
