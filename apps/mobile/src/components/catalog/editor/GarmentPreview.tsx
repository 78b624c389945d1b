import type { GarmentCheckInput } from '@ar-clothing/contract';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button, Icon, Notice, Picture, Text } from '@/components/ui';
import { colors, PHOTO_ASPECT, radius, space } from '@/constants/theme';
import { useGarmentCheck } from '@/hooks/listing/use-garment-check';
import { messageOf } from '@/utils/errors';

const NO_PREVIEW =
  'No preview could be made just now. That is no fault of the image, and you can still save.';

/** The try-on image (the children) beside what the engine makes of it, or why it makes nothing. */
export function GarmentPreview({
  input,
  children,
}: {
  input: GarmentCheckInput;
  children: ReactNode;
}) {
  const { data: check, error, isFetching, refetch } = useGarmentCheck(input);
  const isChecking = !check?.problem && (isFetching || (!error && check?.pending === true));
  const isUnusable = check?.status === 'unusable';

  return (
    <View style={styles.stack}>
      <View style={styles.pair}>
        {children}
        <Icon name="arrow-forward" color="muted" />
        {check?.previewKey ? (
          <Picture
            mediaKey={check.previewKey}
            label="Preview on a drawn figure"
            style={styles.preview}
          />
        ) : (
          <View role="status" style={[styles.preview, styles.blank]}>
            {isChecking ? (
              <ActivityIndicator aria-hidden color={colors.accentBright} />
            ) : (
              <Icon name="alert-circle-outline" size={24} color="body" />
            )}
            <Text variant="badge" color="body" centered>
              {isChecking ? 'Making a preview…' : isUnusable ? "Can't be tried on" : 'No preview'}
            </Text>
          </View>
        )}
      </View>
      <Notice tone={isUnusable ? 'danger' : 'warning'} message={check?.problem ?? undefined} />
      {!isChecking && !check?.problem && !check?.previewKey && (
        <Notice tone="warning" message={error ? messageOf(error) : NO_PREVIEW}>
          <Button variant="outline" label="Check again" onPress={() => void refetch()} />
        </Notice>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flex: 1, gap: space.sm },
  pair: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  preview: { flex: 1, maxWidth: 240, aspectRatio: PHOTO_ASPECT, borderRadius: radius.photo },
  blank: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.sm,
    backgroundColor: colors.track,
  },
});
