import type { GarmentKind } from '@ar-clothing/contract';
import { StyleSheet, View } from 'react-native';
import { Surface, Icon, type IconName, Text } from '@/components/ui';
import { colors, radius, space } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import type { Ending, Halt } from '@/utils/tryOn/attempt';
import { endingWords } from '@/utils/tryOn/wording';

const ICONS: Record<Ending, IconName> = {
  no_person: 'person-outline',
  body_not_visible: 'body-outline',
  garment_unusable: 'shirt-outline',
  timeout: 'hourglass-outline',
  service_failed: 'alert-circle-outline',
  service_offline: 'cloud-offline-outline',
  busy: 'people-outline',
  stalled: 'cloud-upload-outline',
  offline: 'wifi-outline',
  daily_limit: 'moon-outline',
  photo_refused: 'image-outline',
  photo_gone: 'image-outline',
  product_gone: 'shirt-outline',
  kept_gone: 'shirt-outline',
};

export function EndingCard({ halt, kind }: { halt: Halt; kind: GarmentKind }) {
  const { title, message } = endingWords(halt, kind);
  useAnnouncement(`${title}. ${message}`);
  return (
    <Surface>
      <View role="alert" style={styles.row}>
        <View style={styles.disc}>
          <Icon name={ICONS[halt.ending]} color="accent" />
        </View>
        <View style={styles.words}>
          <Text role="heading" variant="heading" color="heading">
            {title}
          </Text>
          <Text color="body">{message}</Text>
        </View>
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accentTint,
  },
  words: { flex: 1, gap: 2 },
});
