import type { Address, AddressInput, ListPage, Shop, ShopInput } from '@ar-clothing/contract';
import { api } from './client';

export const placeService = {
  addresses: async () => (await api.get<ListPage<Address>>('/addresses')).items,
  addAddress: (address: AddressInput, saveKey: string) =>
    api.post<Address>('/addresses', address, { headers: { 'Idempotency-Key': saveKey } }),
  changeAddress: (id: string, address: Partial<AddressInput>) =>
    api.patch<Address>(`/addresses/${id}`, address),
  removeAddress: (id: string) => api.delete(`/addresses/${id}`),
  shop: () => api.get<Shop>('/shop'),
  saveShop: (shop: ShopInput) => api.put<Shop>('/shop', shop),
};
