import { type Shop, shopInputSchema } from '@ar-clothing/contract';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { lazy, object } from 'yup';
import { placeService } from '@/services/placeService';
import { isBlankPlace, placeRules, toPlace, toPlaceValues } from '@/utils/placeForm';
import { contractRule } from '@/utils/validation';
import { useForm } from '@/hooks/ui/use-form';

const queryKey = ['shop-details'];
const name = contractRule(shopInputSchema.shape.name, "Enter your shop's name");

export const useShopDetails = () => useQuery({ queryKey, queryFn: placeService.shop });

type Options = { needsPickup?: boolean; onSaved: () => void };

/** The pickup point may stay blank until a parcel needs it, but once set it cannot be removed. */
export function useShopDetailsForm(shop: Shop, { needsPickup, onSaved }: Options) {
  const client = useQueryClient();
  const mayBeBlank = !needsPickup && shop.line1 === null;
  return useForm({
    initialValues: { name: shop.name, ...toPlaceValues(shop) },
    schema: lazy((values) =>
      object(mayBeBlank && isBlankPlace(values) ? { name } : { name, ...placeRules }),
    ),
    save: async (values) => {
      const pickup = isBlankPlace(values) ? {} : toPlace(values);
      client.setQueryData(queryKey, await placeService.saveShop({ name: values.name, ...pickup }));
    },
    onSaved,
  });
}
