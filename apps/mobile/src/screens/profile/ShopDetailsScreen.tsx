import type { Shop } from '@ar-clothing/contract';
import { ShopDetailsFields } from '@/components/profile/ShopDetailsFields';
import { FormScreen, Screen, Unloaded } from '@/components/ui';
import { useShopDetails, useShopDetailsForm } from '@/hooks/profile/use-shop-details';
import { useAppNavigation } from '@/navigation/routes';

const TITLE = 'Shop details';

function ShopDetailsForm({ shop }: { shop: Shop }) {
  const navigation = useAppNavigation();
  const form = useShopDetailsForm(shop, { onSaved: () => navigation.goBack() });
  return (
    <FormScreen title={TITLE} form={form}>
      <ShopDetailsFields />
    </FormScreen>
  );
}

export function ShopDetailsScreen() {
  const shop = useShopDetails();
  if (shop.data) return <ShopDetailsForm shop={shop.data} />;
  return (
    <Screen title={TITLE}>
      <Unloaded query={shop} />
    </Screen>
  );
}
