import { type Shop, shopInputSchema } from '@ar-clothing/contract';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { lazy, object } from 'yup';
import { placeService } from '@/services/placeService';
import { changedFields } from '@/utils/changedFields';
import { isBlankPlace, placeRules, toPlaceValues } from '@/utils/placeForm';
import { readPosition } from '@/utils/readPosition';
import { contractRule } from '@/utils/validation';
import { useForm } from '@/hooks/ui/use-form';

const queryKey = ['shop-details'];
const name = contractRule(shopInputSchema.shape.name, "Enter your shop's name");
const pickupRules = placeRules('Add the location, so that nearby partners can be found');

export const useShopDetails = () => useQuery({ queryKey, queryFn: placeService.shop });

type Options = { needsPickup?: boolean; onSaved: () => void };

/** The pickup point may stay blank until a parcel needs it, but once set it cannot be removed. */
export function useShopDetailsForm(shop: Shop, { needsPickup, onSaved }: Options) {
  const client = useQueryClient();
  const mayBeBlank = !needsPickup && shop.line1 === null;
  const [opened] = useState({ name: shop.name, ...toPlaceValues(shop) });
  return useForm({
    initialValues: opened,
    schema: lazy((values) =>
      object(mayBeBlank && isBlankPlace(values) ? { name } : { name, ...pickupRules }),
    ),
    save: async (values) => {
      const { name: newName, ...moved } = changedFields(opened, values);
      const { line1, city, location } = values;
      const keepsPickup = Object.keys(moved).length === 0 || isBlankPlace(values);
      const pickup = keepsPickup ? {} : { line1, city, ...readPosition(location).position };
      client.setQueryData(queryKey, await placeService.saveShop({ name: newName, ...pickup }));
    },
    onSaved,
  });
}
