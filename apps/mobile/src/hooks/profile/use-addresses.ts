import { type Address, addressInputSchema } from '@ar-clothing/contract';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { object } from 'yup';
import { placeService } from '@/services/placeService';
import { keptOffline } from '@/services/queryClient';
import { changedFields } from '@/utils/changedFields';
import { hasCode } from '@/utils/errors';
import { placeRules, toPlaceValues } from '@/utils/placeForm';
import { readPosition } from '@/utils/readPosition';
import { contractRule } from '@/utils/validation';
import { useForm } from '@/hooks/ui/use-form';

const queryKey = ['addresses'];

const schema = object({
  label: contractRule(addressInputSchema.shape.label, 'Name this address, like Home'),
  postcode: contractRule(addressInputSchema.shape.postcode),
  ...placeRules(),
});

export const useAddresses = () =>
  useQuery({ queryKey, queryFn: placeService.addresses, ...keptOffline });

const toValues = (address?: Address) => ({
  label: address?.label ?? '',
  postcode: address?.postcode ?? '',
  isDefault: address?.isDefault ?? false,
  ...toPlaceValues(address),
});

const toPosition = (location: string) =>
  readPosition(location).position ?? { lat: null, lng: null };

export function useAddressForm(address: Address | undefined, onSaved: (saved: Address) => void) {
  const client = useQueryClient();
  const [saveKey] = useState(randomUUID);
  const opened = toValues(address);

  function send(values: typeof opened) {
    if (address) {
      const { location, ...changed } = changedFields(opened, values);
      const moved = location === undefined ? {} : toPosition(location);
      return placeService.changeAddress(address.id, { ...changed, ...moved });
    }
    const { location, ...written } = values;
    return placeService.addAddress({ ...written, ...toPosition(location) }, saveKey);
  }

  return useForm({
    initialValues: opened,
    schema,
    // Also after a failure, since a save whose answer was lost has changed the list.
    save: (values) => send(values).finally(() => client.invalidateQueries({ queryKey })),
    onSaved,
  });
}

export function useRemoveAddress() {
  const client = useQueryClient();
  return useMutation({
    // One that is not found is gone already, perhaps by a try whose answer was lost.
    mutationFn: (id: string) =>
      placeService.removeAddress(id).catch((error: unknown) => {
        if (!hasCode(error, 'not_found')) throw error;
      }),
    onSuccess: () => client.invalidateQueries({ queryKey }),
  });
}
