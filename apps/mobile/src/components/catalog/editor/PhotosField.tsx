import { PRODUCT } from '@ar-clothing/contract';
import { useField } from 'formik';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Labelled, PictureSourceSheet, Text, Touchable, useFieldError } from '@/components/ui';
import { space } from '@/constants/theme';
import type { UploadQueue } from '@/hooks/listing/use-upload-queue';
import { toast } from '@/utils/toast';
import { AddTile, PictureTile, TILE_WIDTH, UploadTile } from './PictureTiles';

type Props = {
  queue: UploadQueue;
  /** Offered on each photo while the product has no try-on image. */
  onUseForTryOn?: (photoKey: string) => void;
};

export function PhotosField({ queue, onUseForTryOn }: Props) {
  const [{ value: keys }, , { setValue }] = useField<string[]>('photoKeys');
  const error = useFieldError('photoKeys');
  const [choosing, setChoosing] = useState(false);
  const uploads = queue.uploads.filter(({ purpose }) => purpose === 'product');
  const room = PRODUCT.maxPhotos - keys.length - uploads.length;
  return (
    <Labelled
      label="Photos"
      hint={`Up to ${PRODUCT.maxPhotos}. The first is shown in the shop's grid.`}
      error={uploads.find(({ problem }) => problem)?.problem ?? error}
    >
      <View style={styles.tiles}>
        {keys.map((key, index) => (
          <View key={key} style={styles.photo}>
            <PictureTile
              name={`photo ${index + 1}`}
              mediaKey={key}
              onRemove={() => void setValue(keys.filter((other) => other !== key))}
            />
            {onUseForTryOn && (
              <Touchable
                aria-label={`Use this photo for try-on: photo ${index + 1}`}
                onPress={() => onUseForTryOn(key)}
                style={styles.use}
              >
                <Text variant="badge" color="accent" centered>
                  Use this photo for try-on
                </Text>
              </Touchable>
            )}
          </View>
        ))}
        {uploads.map((upload) => (
          <UploadTile key={upload.id} upload={upload} />
        ))}
        {room > 0 && <AddTile label="Add photos" onPress={() => setChoosing(true)} />}
      </View>
      <PictureSourceSheet
        visible={choosing}
        title="Add photos"
        limit={room}
        onClose={() => setChoosing(false)}
        onPicked={(pictures) => {
          if (pictures.length > room) toast.info(`A product has up to ${PRODUCT.maxPhotos} photos`);
          queue.add('product', pictures.slice(0, room));
        }}
      />
    </Labelled>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  photo: { width: TILE_WIDTH },
  use: { justifyContent: 'center', paddingHorizontal: space.xs },
});
