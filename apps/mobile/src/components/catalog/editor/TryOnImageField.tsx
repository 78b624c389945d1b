import type { GarmentInput } from '@ar-clothing/contract';
import { useField } from 'formik';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Labelled, PictureSourceSheet, useFieldError } from '@/components/ui';
import type { UploadQueue } from '@/hooks/use-upload-queue';
import { AddTile, PictureTile, UploadTile } from './PictureTiles';

export function TryOnImageField({ queue }: { queue: UploadQueue }) {
  const [{ value }, , { setValue }] = useField<GarmentInput | null>('tryOn');
  const error = useFieldError('tryOn');
  const [choosing, setChoosing] = useState(false);
  const upload = queue.uploads.find(({ purpose }) => purpose === 'garment');
  return (
    <Labelled
      label="Try-on image"
      hint="The garment alone, laid flat on a plain background and seen from above."
      error={upload?.problem ?? error}
    >
      <View style={styles.row}>
        {upload ? (
          <UploadTile upload={upload} />
        ) : value ? (
          <PictureTile
            name="try-on image"
            mediaKey={value.imageKey}
            onRemove={() => void setValue(null)}
          />
        ) : (
          <AddTile label="Add try-on image" onPress={() => setChoosing(true)} />
        )}
      </View>
      <PictureSourceSheet
        visible={choosing}
        title="Try-on image"
        onClose={() => setChoosing(false)}
        onPicked={(pictures) => queue.add('garment', pictures)}
      />
    </Labelled>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
