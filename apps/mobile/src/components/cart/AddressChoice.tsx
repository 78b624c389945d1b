import type { Address } from '@ar-clothing/contract';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { space } from '@/constants/theme';
import { addressLine } from '@/utils/placeForm';

type Props = { addresses: Address[]; chosenId?: string; onChoose: (id: string) => void };

export function AddressChoice({ addresses, chosenId, onChoose }: Props) {
  return (
    <View role="radiogroup" aria-label="Delivery address" style={styles.list}>
      {addresses.map((address) => {
        const chosen = address.id === chosenId;
        return (
          <Touchable
            key={address.id}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChoose(address.id)}
            style={styles.option}
          >
            <Icon
              name={chosen ? 'radio-button-on' : 'radio-button-off'}
              size={22}
              color={chosen ? 'accent' : 'muted'}
            />
            <View style={styles.words}>
              <Text variant="strong">{address.label}</Text>
              <Text color="body">{addressLine(address)}</Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md },
  option: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
