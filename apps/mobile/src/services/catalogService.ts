import type { Category, Page, Product, ProductQuery, ProductStatus } from '@ar-clothing/contract';
import { api } from './client';

export const catalogService = {
  categories: async () => (await api.get<Page<Category>>('/categories')).items,
  products: (params: ProductQuery) => api.get<Page<Product>>('/products', { params }),
  product: (id: string) => api.get<Product>(`/products/${id}`),

  ownProducts: (status: ProductStatus, cursor?: string) =>
    api.get<Page<Product>>('/shop/products', { params: { status, cursor } }),
  archiveProduct: (id: string) => api.patch(`/products/${id}`, { status: 'archived' }),
};
