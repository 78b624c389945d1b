import type { Category, ListPage, Product, ProductQuery } from '@ar-clothing/contract';
import { api } from './client';

export const catalogService = {
  categories: async () => (await api.get<ListPage<Category>>('/categories')).items,
  products: (params: ProductQuery) => api.get<ListPage<Product>>('/products', { params }),
  product: (id: string) => api.get<Product>(`/products/${id}`),
};
