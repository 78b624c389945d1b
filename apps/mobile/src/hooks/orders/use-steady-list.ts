import type { Order } from '@ar-clothing/contract';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import type { PagedQuery } from '@/hooks/ui/use-paged-query';
import { placeArrivals } from '@/utils/orders';

/** Keeps a retailer's buttons in place while new orders arrive. `view` names the list shown. */
export function useSteadyList(query: PagedQuery<Order>, view: unknown): PagedQuery<Order> {
  const focused = useIsFocused();
  const fetched = query.data;
  const [last, setLast] = useState({ fetched, view, focused, shown: fetched });
  if (last.fetched === fetched && last.view === view && last.focused === focused) {
    return { ...query, data: last.shown };
  }
  const before = focused && last.view === view ? (last.shown ?? []) : [];
  const shown =
    fetched &&
    placeArrivals(
      before.map(({ id }) => id),
      fetched,
    );
  setLast({ fetched, view, focused, shown });
  return { ...query, data: shown };
}
