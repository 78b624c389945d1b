import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '@/components/ui';
import { colors, PHOTO_ASPECT, radius, space } from '@/constants/theme';
import type { TryOnImage } from '@/hooks/listing/use-try-on-image';
import { SteadyPicture } from './SteadyPicture';

type Props = { image: TryOnImage; label: string; style?: StyleProp<ViewStyle> };

/** The garment on the drawn figure. The last picture stays while the next is made. */
export function FigurePreview({ image: { finished, isUpdating }, label, style }: Props) {
  return (
    <View style={[styles.frame, style]}>
      {finished?.previewKey ? (
        <SteadyPicture mediaKey={finished.previewKey} label={label} />
      ) : (
        !isUpdating && <Icon name="alert-circle-outline" size={24} color="body" />
      )}
      {isUpdating && (
        <View style={styles.busy}>
          <ActivityIndicator aria-label="Making a preview" color={colors.accentBright} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: PHOTO_ASPECT,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.photo,
    backgroundColor: colors.track,
  },
  busy: { padding: space.xs, borderRadius: radius.round, backgroundColor: colors.card },
});
