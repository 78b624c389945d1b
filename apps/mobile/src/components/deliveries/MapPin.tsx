import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '@/components/ui';
import { colors, radius, shadow } from '@/constants/theme';

export const PIN_SIZE = 36;

type Props = { of: 'partner' | 'destination'; style?: StyleProp<ViewStyle> };

export function MapPin({ of, style }: Props) {
  return (
    <View style={[styles.pin, styles[of], style]}>
      <Icon name={of === 'partner' ? 'bicycle' : 'home'} size={18} color="onAccent" />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    width: PIN_SIZE,
    height: PIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.card,
    ...shadow,
  },
  partner: { backgroundColor: colors.accent },
  destination: { backgroundColor: colors.outline },
});
