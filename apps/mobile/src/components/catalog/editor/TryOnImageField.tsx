import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Icon,
  Labelled,
  PictureSourceSheet,
  StatusChip,
  useFieldError,
} from '@/components/ui';
import { space, type Tone } from '@/constants/theme';
import type { TryOnImage } from '@/hooks/listing/use-try-on-image';
import type { UploadQueue } from '@/hooks/listing/use-upload-queue';
import type { Verdict } from '@/utils/listing/verdict';
import { CutChoices } from './CutChoices';
import { CutoutStep } from './cutout/CutoutStep';
import { FigurePreview } from './FigurePreview';
import { AddTile, PictureTile, UploadTile } from './PictureTiles';
import { VerdictNotice } from './VerdictNotice';

const STANDING: Record<Verdict['state'], { label: string; tone: Tone }> = {
  reading: { label: 'Reading the image', tone: 'neutral' },
  ready: { label: 'Ready for try-on', tone: 'success' },
  doubtful: { label: 'Try-on waits for your check', tone: 'warning' },
  unusable: { label: 'Try-on is off', tone: 'danger' },
  unanswered: { label: 'Not checked', tone: 'neutral' },
};

export function TryOnImageField({ queue, image }: { queue: UploadQueue; image: TryOnImage }) {
  const error = useFieldError('tryOn');
  const [choosing, setChoosing] = useState(false);
  const upload = queue.uploads.find(({ purpose }) => purpose === 'garment');
  const { imageKey, verdict } = image;
  return (
    <View style={styles.stack}>
      <Labelled
        label="Try-on image"
        hint={
          imageKey
            ? undefined
            : 'The whole garment from the front: laid flat, on a hanger or on a mannequin.'
        }
        error={upload?.problem ?? error}
      >
        <View style={styles.row}>
          {upload ? (
            <UploadTile upload={upload} />
          ) : imageKey ? (
            <>
              <PictureTile name="try-on image" mediaKey={imageKey} onRemove={image.remove} />
              <Icon name="arrow-forward" color="muted" />
              <FigurePreview
                image={image}
                label="Preview on a drawn figure"
                style={styles.preview}
              />
            </>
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
      {imageKey && (
        <>
          <View style={styles.row}>
            <StatusChip {...STANDING[verdict.state]} />
          </View>
          <VerdictNotice image={image} />
          <Button
            variant="outline"
            icon="cut-outline"
            label="Check the cut-out"
            onPress={image.check}
          />
          {(image.traced ?? verdict.state === 'unanswered') && (
            <CutChoices cut={image.cut} verdict={verdict} onChange={image.choose} />
          )}
        </>
      )}
      <CutoutStep image={image} />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  preview: { flex: 1, maxWidth: 240 },
});
