import { formatMoney } from '@ar-clothing/contract';
import type { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GarmentSwitcher } from '@/components/tryOn/GarmentSwitcher';
import { LiveStage } from '@/components/live/LiveStage';
import { Button, Icon, KeepAwake, Screen, Text, Touchable } from '@/components/ui';
import { space } from '@/constants/theme';
import { useTracking } from '@/hooks/live/use-tracking';
import type { useLiveGarments } from '@/hooks/live/use-live-garments';
import { useLiveSnapshot } from '@/hooks/live/use-live-snapshot';
import { useAppNavigation } from '@/navigation/routes';

type Props = { title: string; rack: ReturnType<typeof useLiveGarments>; onFailure: () => void };

/** The running camera, with the garment on the wearer. */
export function LiveMirror({ title, rack, onFailure }: Props) {
  const navigation = useAppNavigation();
  const stage = useRef<View>(null);
  const [camera, setCamera] = useState<CameraView | null>(null);
  const { snapshot, take, save, retake } = useLiveSnapshot(stage);
  const tracking = useTracking(snapshot ? null : camera, onFailure);
  const { id, name, priceMinor, currency } = rack.worn.product;

  const footer = (
    <>
      <Touchable
        aria-label={`View ${name}`}
        onPress={() => navigation.popTo('ProductDetail', { productId: id })}
        style={[styles.row, styles.product]}
      >
        <Text variant="strong" numberOfLines={1} style={styles.fill}>
          {name}
        </Text>
        <Text variant="strong" color="accent">
          {formatMoney(priceMinor, currency)}
        </Text>
        <Icon name="chevron-forward" size={16} color="muted" />
      </Touchable>
      <GarmentSwitcher {...rack} />
      {snapshot ? (
        <View style={styles.row}>
          <Button
            variant="outline"
            label="Retake"
            disabled={save.isPending}
            onPress={retake}
            style={styles.fill}
          />
          <Button
            icon="download-outline"
            label="Save"
            busy={save.isPending}
            onPress={save.mutate}
            style={styles.fill}
          />
        </View>
      ) : (
        <Button
          icon="camera-outline"
          label="Take snapshot"
          busy={take.isPending}
          disabled={typeof tracking === 'string'}
          onPress={() => camera && take.mutate(camera)}
        />
      )}
      <Text variant="caption" color="muted" centered>
        A preview of style, not size. Nothing is uploaded.
      </Text>
    </>
  );

  return (
    <Screen title={title} scroll={false} footer={footer}>
      <KeepAwake />
      <LiveStage
        ref={stage}
        garment={rack.worn}
        tracking={snapshot ?? tracking}
        frozen={snapshot}
        onCameraReady={setCamera}
        onCameraError={onFailure}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  product: { marginVertical: -space.sm },
  fill: { flex: 1 },
});
