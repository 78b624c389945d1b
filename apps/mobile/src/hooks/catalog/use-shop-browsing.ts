import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useRefetchOnFocus } from '@/hooks/ui/use-refetch-on-focus';
import { hasCode } from '@/utils/errors';
import { searchAmong } from '@/utils/search';
import { heldProducts, useCategories, useProducts } from './use-catalog';

const TYPING_PAUSE_MS = 250;

export function useShopBrowsing() {
  const client = useQueryClient();
  const [typed, setTyped] = useState('');
  const [search, setSearch] = useState('');
  const [chosenId, setCategoryId] = useState<string>();

  useEffect(() => {
    const timer = setTimeout(() => setSearch(typed.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  const { data: categories = [], refetch: refetchCategories } = useCategories();
  // The back office may have hidden the chosen one since.
  const categoryId = categories.find(({ id }) => id === chosenId)?.id;
  const products = useProducts({ categoryId, q: search || undefined });
  useRefetchOnFocus(products.refetch);

  const isFromPhone = !products.data && hasCode(products.error, 'network', 'timed_out');
  function heldMatches() {
    const held = heldProducts(client).filter(
      (product) => !categoryId || product.categoryId === categoryId,
    );
    if (search) return searchAmong(held, search, categories);
    return held.length > 0 ? held : undefined;
  }

  return {
    typed,
    setTyped,
    search,
    categoryId,
    setCategoryId,
    categories,
    /** The server is out of reach, so only the products that the phone holds were looked at. */
    isFromPhone,
    products: {
      ...products,
      data: isFromPhone ? heldMatches() : products.data,
      refetch: () => Promise.all([products.refetch(), refetchCategories()]),
    },
  };
}
