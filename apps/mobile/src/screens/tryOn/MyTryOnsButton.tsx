import { IconButton } from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';

export function MyTryOnsButton() {
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="sparkles-outline"
      label="My try-ons"
      onPress={() => navigation.navigate('MyTryOns', undefined, { pop: true })}
    />
  );
}
