import { PlaceFields } from '@/components/profile/PlaceFields';
import { Field, FormScreen, RowGroup, SwitchRow } from '@/components/ui';
import { useAddressForm } from '@/hooks/profile/use-addresses';
import type { ScreenProps } from '@/navigation/routes';

export function AddressEditorScreen({ navigation, route }: ScreenProps<'AddressEditor'>) {
  const address = route.params?.address;
  const form = useAddressForm(address, () => navigation.goBack());
  return (
    <FormScreen title={address ? 'Edit address' : 'New address'} form={form}>
      <Field name="label" label="Label" placeholder="Home, Work…" autoCapitalize="words" />
      <PlaceFields
        locationHint="Optional. It helps the delivery partner to find you."
        besideCity={
          <Field
            name="postcode"
            label="Postcode"
            placeholder="Optional"
            autoComplete="postal-code"
            autoCapitalize="characters"
          />
        }
      />
      {!address?.isDefault && (
        <RowGroup>
          <SwitchRow
            label="Use as default"
            value={form.values.isDefault}
            onChange={(on) => void form.setFieldValue('isDefault', on)}
          />
        </RowGroup>
      )}
    </FormScreen>
  );
}
