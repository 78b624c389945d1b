import type { Garment } from '@ar-clothing/contract';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, Picture, Text, Touchable } from '@/components/ui';
import { colors, PHOTO_ASPECT, radius, shadow, space } from '@/constants/theme';

type Props = {
  garment: Garment;
  name: string;
  lastPhotoKey: string | null | undefined;
  isBusy: boolean;
  disabled: boolean;
  /** Uses the last photo or, without one, adds a photo. */
  onPress: () => void;
};

/** The garment, and the photo that it will go on. */
export function Pairing({ garment, name, lastPhotoKey, isBusy, disabled, onPress }: Props) {
  return (
    <View style={styles.row}>
      <View style={[styles.tile, styles.garment]}>
        <Picture
          thumbnail
          mediaKey={garment.cutoutKey ?? garment.imageKey}
          label={name}
          contentFit="contain"
          style={styles.cutout}
        />
      </View>
      <Touchable
        disabled={disabled || isBusy}
        onPress={() => onPress()}
        style={[
          styles.tile,
          (!lastPhotoKey || isBusy) && styles.empty,
          disabled && styles.disabled,
        ]}
      >
        {isBusy ? (
          <ActivityIndicator aria-label="Loading" color={colors.accentBright} />
        ) : lastPhotoKey ? (
          <>
            <Picture
              thumbnail
              personal
              mediaKey={lastPhotoKey}
              label=""
              style={StyleSheet.absoluteFill}
            />
            <View style={styles.action}>
              <Text variant="badge" color="onAccent" centered>
                Use last photo
              </Text>
            </View>
          </>
        ) : (
          <>
            <Icon name="person-add-outline" size={32} color="accent" />
            <Text variant="strong" color="accent" centered>
              Add your photo
            </Text>
          </>
        )}
      </Touchable>
      <View style={styles.over}>
        <View style={styles.plus}>
          <Icon name="add" />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm, width: '100%', maxWidth: 420, alignSelf: 'center' },
  tile: {
    flex: 1,
    aspectRatio: PHOTO_ASPECT,
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
  },
  garment: { backgroundColor: colors.track },
  cutout: { flex: 1, margin: space.lg },
  empty: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderStyle: 'dashed',
    borderColor: colors.accentBright,
    backgroundColor: colors.card,
  },
  disabled: { opacity: 0.5 },
  action: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    bottom: space.sm,
    padding: space.sm + 2,
    borderRadius: radius.photo,
    backgroundColor: colors.accent,
  },
  over: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  plus: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.card,
    ...shadow,
  },
});
