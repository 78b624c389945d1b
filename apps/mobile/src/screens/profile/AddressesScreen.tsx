import type { Address } from '@ar-clothing/contract';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Surface,
  ConfirmSheet,
  IconButton,
  PagedList,
  Screen,
  StatusChip,
  Text,
} from '@/components/ui';
import { space } from '@/constants/theme';
import { useAddresses, useRemoveAddress } from '@/hooks/profile/use-addresses';
import type { ScreenProps } from '@/navigation/routes';
import { messageOf } from '@/utils/errors';
import { addressLine } from '@/utils/placeForm';

function RemoveSheet({ address, onClose }: { address: Address; onClose: () => void }) {
  const remove = useRemoveAddress();
  return (
    <ConfirmSheet
      visible
      title={`Remove ${address.label}?`}
      message="Orders already placed still go to this address."
      confirmLabel="Remove"
      busy={remove.isPending}
      error={remove.error ? messageOf(remove.error) : undefined}
      onConfirm={() => remove.mutate(address.id, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

export function AddressesScreen({ navigation }: ScreenProps<'Addresses'>) {
  const addresses = useAddresses();
  const [removing, setRemoving] = useState<Address>();
  return (
    <Screen
      title="Addresses"
      scroll={false}
      footer={<Button label="Add address" onPress={() => navigation.navigate('AddressEditor')} />}
    >
      <PagedList
        query={addresses}
        empty={{
          icon: 'location-outline',
          title: 'No addresses yet',
          message: 'Add one now, and checkout will be quicker.',
        }}
        renderItem={(address) => (
          <Surface style={styles.card}>
            <View style={styles.words}>
              <Text variant="strong">{address.label}</Text>
              <Text color="body">{addressLine(address)}</Text>
              {address.isDefault && <StatusChip label="Default" />}
            </View>
            <IconButton
              icon="create-outline"
              color="body"
              label={`Edit ${address.label}`}
              onPress={() => navigation.navigate('AddressEditor', { address })}
            />
            <IconButton
              icon="trash-outline"
              color="body"
              label={`Remove ${address.label}`}
              onPress={() => setRemoving(address)}
            />
          </Surface>
        )}
      />
      {removing && <RemoveSheet address={removing} onClose={() => setRemoving(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, paddingRight: space.xs },
  words: { flex: 1, gap: space.xs },
});
