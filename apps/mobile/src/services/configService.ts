import type { ShopConfig } from '@ar-clothing/contract';
import { api } from './client';

export const fetchShopConfig = () => api.get<ShopConfig>('/config');
