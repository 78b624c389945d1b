import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button, Icon, IconButton, Picture, Text, Touchable } from '@/components/ui';
import { colors, PHOTO_ASPECT, radius, space } from '@/constants/theme';
import type { Upload } from '@/hooks/listing/use-upload-queue';

export const TILE_WIDTH = 108;

type TileProps = { name: string; mediaKey?: string; uri?: string; onRemove: () => void };

export function PictureTile({ name, onRemove, ...source }: TileProps) {
  return (
    <View style={styles.tile}>
      <Picture thumbnail {...source} label={name} contentFit="contain" style={styles.picture} />
      <IconButton
        disc
        icon="close"
        label={`Remove ${name}`}
        onPress={onRemove}
        style={styles.remove}
      />
    </View>
  );
}

export function UploadTile({ upload }: { upload: Upload }) {
  return (
    <View style={styles.tile}>
      <PictureTile name="upload" uri={upload.picture.uri} onRemove={upload.remove} />
      <View style={styles.status}>
        {upload.problem ? (
          <Button variant="text" icon="refresh" label="Retry" onPress={upload.retry} />
        ) : (
          <View style={styles.progress}>
            <ActivityIndicator aria-label="Uploading" color={colors.accent} />
            <Text variant="badge">{Math.round(upload.progress * 100)}%</Text>
          </View>
        )}
      </View>
    </View>
  );
}

export function AddTile({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Touchable onPress={() => onPress()} style={[styles.tile, styles.add]}>
      <Icon name="add" size={26} color="accent" />
      <Text variant="badge" color="accent" centered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { width: TILE_WIDTH, height: TILE_WIDTH / PHOTO_ASPECT },
  picture: {
    flex: 1,
    borderRadius: radius.photo,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  remove: { position: 'absolute', top: 0, right: 0 },
  status: {
    position: 'absolute',
    left: 1,
    right: 1,
    bottom: 1,
    borderBottomLeftRadius: radius.photo,
    borderBottomRightRadius: radius.photo,
    backgroundColor: colors.card,
  },
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.md,
  },
  add: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.photo,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accentBright,
    backgroundColor: colors.card,
  },
});
