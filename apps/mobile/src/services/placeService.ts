import type { Address, AddressInput, Page, Shop, ShopInput } from '@ar-clothing/contract';
import { api } from './client';

export const placeService = {
  addresses: async () => (await api.get<Page<Address>>('/addresses')).items,
  addAddress: (address: AddressInput) => api.post<Address>('/addresses', address),
  changeAddress: (id: string, address: AddressInput) =>
    api.patch<Address>(`/addresses/${id}`, address),
  removeAddress: (id: string) => api.delete(`/addresses/${id}`),
  shop: () => api.get<Shop>('/shop'),
  saveShop: (shop: ShopInput) => api.put<Shop>('/shop', shop),
};
