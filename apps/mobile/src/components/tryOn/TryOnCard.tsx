import { isUnderWay, type TryOnJob } from '@ar-clothing/contract';
import { format } from 'date-fns';
import { StyleSheet, View } from 'react-native';
import { IconButton, Picture, StatusChip, Text, Touchable } from '@/components/ui';
import { PHOTO_ASPECT, radius, space } from '@/constants/theme';
import { outfitName } from '@/utils/tryOn/looks';

type Props = { job: TryOnJob; onPress: () => void; onDelete: () => void };

export function TryOnCard({ job, onPress, onDelete }: Props) {
  return (
    <View>
      <Touchable onPress={() => onPress()}>
        <Picture
          thumbnail
          personal
          mediaKey={job.resultKey ?? job.inputPhotoKey}
          label=""
          style={[styles.picture, !job.resultKey && styles.faded]}
        />
        <Text variant="strong" numberOfLines={1}>
          {outfitName(job)}
        </Text>
        <Text variant="caption" color="muted">
          Kept until {format(job.expiresAt, 'd MMM')}
        </Text>
        <View style={styles.status}>
          {isUnderWay(job) && <StatusChip tone="info" label="In progress" />}
          {job.status === 'failed' && <StatusChip tone="danger" label="Failed" />}
          {job.advice.length > 0 && <StatusChip tone="warning" label="Rough" />}
        </View>
      </Touchable>
      <IconButton
        disc
        icon="trash-outline"
        label={`Delete try-on of ${outfitName(job)}`}
        onPress={onDelete}
        style={styles.corner}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: PHOTO_ASPECT, marginBottom: space.sm, borderRadius: radius.photo },
  faded: { opacity: 0.45 },
  status: { position: 'absolute', top: 10, left: space.sm },
  corner: { position: 'absolute', top: 0, right: 0 },
});
