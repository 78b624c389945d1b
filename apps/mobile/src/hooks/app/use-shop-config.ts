import { formatMoney } from '@ar-clothing/contract';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { fetchShopConfig } from '@/services/configService';
import { keptOffline } from '@/services/queryClient';

export const shopConfigQuery = queryOptions({
  queryKey: ['config'],
  queryFn: fetchShopConfig,
  staleTime: 5 * 60 * 1000,
  ...keptOffline,
});

/** The shop's currency and time zone. Undefined until first fetched. */
export const useShopConfig = () => useQuery(shopConfigQuery).data;

/** Formats minor units, in the shop's currency unless given another. */
export function useMoney() {
  const shopCurrency = useShopConfig()?.currency ?? '';
  return (minor: number, currency: string = shopCurrency) => formatMoney(minor, currency).trim();
}
