import type {
  EditableProduct,
  GarmentQuery,
  GarmentReview,
  ListPage,
  Product,
  ProductStatus,
  Uploaded,
} from '@ar-clothing/contract';
import { api } from './client';

export const listingService = {
  products: (status: ProductStatus, cursor?: string) =>
    api.get<ListPage<Product>>('/shop/products', { params: { status, cursor } }),
  product: (id: string) => api.get<EditableProduct>(`/shop/products/${id}`),
  archive: (id: string) => api.patch(`/products/${id}`, { status: 'archived' }),

  /** Resolves to the key of a try-on image with the same picture. */
  copyForTryOn: async (photoKey: string) =>
    (await api.post<Uploaded>('/garment-images', { photoKey })).key,
  requestReview: (query: GarmentQuery) => api.post<GarmentReview>('/garments', query),
  review: (id: string) => api.get<GarmentReview>(`/garments/${id}`),
};
