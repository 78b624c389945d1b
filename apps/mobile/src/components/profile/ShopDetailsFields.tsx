import { Field, Text } from '@/components/ui';
import { PlaceFields } from './PlaceFields';

/** The fields of `useShopDetailsForm`. */
export function ShopDetailsFields() {
  return (
    <>
      <Field
        name="name"
        label="Shop name"
        hint="Customers see this on your products."
        autoCapitalize="words"
      />
      <Text role="heading" variant="heading" color="heading">
        Pickup point
      </Text>
      <PlaceFields locationHint="Parcels are offered to the partners nearest to it." />
    </>
  );
}
