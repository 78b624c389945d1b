import type { Delivery } from '@ar-clothing/contract';
import { StyleSheet, View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useAccept } from '@/hooks/deliveries/use-availability';
import { useDecline } from '@/hooks/deliveries/use-deliveries';
import { useOnline } from '@/hooks/device/use-online';
import { DeliveryCard } from '@/components/deliveries/DeliveryCard';

type Props = { offer: Delivery; fee: string; needsLocation: boolean };

export function OfferCard({ offer, fee, needsLocation }: Props) {
  const online = useOnline();
  const accept = useAccept(offer);
  const decline = useDecline(offer);
  return (
    <DeliveryCard delivery={offer} fee={fee}>
      <View style={styles.actions}>
        <Button
          variant="outline"
          label="Decline"
          busy={decline.isPending}
          disabled={!online || accept.isPending}
          onPress={decline.mutate}
          style={styles.action}
        />
        <Button
          label="Accept"
          busy={accept.isPending}
          disabled={!online || needsLocation || decline.isPending}
          onPress={accept.mutate}
          style={styles.action}
        />
      </View>
      {needsLocation && (
        <Text variant="caption" color="muted" centered>
          You can accept once your location is found.
        </Text>
      )}
    </DeliveryCard>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: space.md },
  action: { flex: 1 },
});
