import { type GarmentInput, USUAL_CUT } from '@ar-clothing/contract';
import { useField } from 'formik';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Labelled, PictureSourceSheet, useFieldError } from '@/components/ui';
import { space } from '@/constants/theme';
import { useCategories } from '@/hooks/catalog/use-catalog';
import type { UploadQueue } from '@/hooks/listing/use-upload-queue';
import { CutChoices } from './CutChoices';
import { GarmentPreview } from './GarmentPreview';
import { AddTile, PictureTile, UploadTile } from './PictureTiles';

export function TryOnImageField({ queue }: { queue: UploadQueue }) {
  const [{ value }, , { setValue }] = useField<GarmentInput | null>('tryOn');
  const error = useFieldError('tryOn');
  const [choosing, setChoosing] = useState(false);
  const upload = queue.uploads.find(({ purpose }) => purpose === 'garment');
  const [{ value: categoryId }] = useField<string>('categoryId');
  const category = useCategories().data?.find(({ id }) => id === categoryId);
  const cut = { ...(category?.defaultCut ?? USUAL_CUT.top), ...value };
  return (
    <View style={styles.stack}>
      <Labelled
        label="Try-on image"
        hint="The garment alone, laid flat on a plain background and seen from above."
        error={upload?.problem ?? error}
      >
        <View style={styles.row}>
          {upload ? (
            <UploadTile upload={upload} />
          ) : value ? (
            <GarmentPreview input={{ ...cut, imageKey: value.imageKey }}>
              <PictureTile
                name="try-on image"
                mediaKey={value.imageKey}
                onRemove={() => void setValue(null)}
              />
            </GarmentPreview>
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
      {value && !upload && (
        <CutChoices cut={cut} onChange={(next) => void setValue({ ...value, ...next })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: space.md }, row: { flexDirection: 'row' } });
