import { type Address, addressInputSchema } from '@ar-clothing/contract';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { object } from 'yup';
import { placeService } from '@/services/placeService';
import { keptOffline } from '@/services/queryClient';
import { placeRules, toPlace, toPlaceValues } from '@/utils/placeForm';
import { contractRule } from '@/utils/validation';
import { useForm } from '@/hooks/ui/use-form';

const queryKey = ['addresses'];

const schema = object({
  label: contractRule(addressInputSchema.shape.label, 'Name this address, like Home'),
  postcode: contractRule(addressInputSchema.shape.postcode),
  ...placeRules,
});

export const useAddresses = () =>
  useQuery({ queryKey, queryFn: placeService.addresses, ...keptOffline });

export function useAddressForm(address: Address | undefined, onSaved: (saved: Address) => void) {
  const client = useQueryClient();
  return useForm({
    initialValues: {
      label: address?.label ?? '',
      postcode: address?.postcode ?? '',
      isDefault: address?.isDefault ?? false,
      ...toPlaceValues(address),
    },
    schema,
    save: async (values) => {
      const input = { ...values, ...toPlace(values), postcode: values.postcode.trim() || null };
      const saved = await (address
        ? placeService.changeAddress(address.id, input)
        : placeService.addAddress(input));
      await client.invalidateQueries({ queryKey });
      return saved;
    },
    onSaved,
  });
}

export function useRemoveAddress() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: placeService.removeAddress,
    onSuccess: () => client.invalidateQueries({ queryKey }),
  });
}
