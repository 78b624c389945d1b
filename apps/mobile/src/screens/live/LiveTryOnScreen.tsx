import { hangsFromShoulders } from '@ar-clothing/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ComponentProps } from 'react';
import { Button, BlankState, Screen, Unloaded } from '@/components/ui';
import { useCameraAccess } from '@/hooks/device/use-camera-access';
import { useProduct } from '@/hooks/catalog/use-catalog';
import { useLiveGarments } from '@/hooks/live/use-live-garments';
import { useOpenSettings } from '@/hooks/device/use-system-settings';
import type { ScreenProps } from '@/navigation/routes';
import { wearableOf, type Wearable } from '@/utils/live/wearable';
import { LiveMirror } from './LiveMirror';

const TITLE = 'Live try-on';
const READING_POLL_MS = 2000;

type MessageProps = ComponentProps<typeof BlankState> &
  Pick<ComponentProps<typeof Screen>, 'footer'>;

const Message = ({ footer, ...message }: MessageProps) => (
  <Screen title={TITLE} footer={footer}>
    <BlankState {...message} />
  </Screen>
);

function WithCamera({ opened }: { opened: Wearable }) {
  const { access, ask } = useCameraAccess();
  const openSettings = useOpenSettings();
  const rack = useLiveGarments(opened);
  const focused = useIsFocused();
  const [failed, setFailed] = useState(false);

  if (access === 'denied') {
    return (
      <Message
        icon="videocam-off-outline"
        title="Camera access is off"
        message="Live try-on needs the camera to show clothes on you. The picture stays on this device and is never uploaded."
        action={{ label: 'Open settings', onPress: openSettings }}
        footer={<Button variant="outline" label="Try again" onPress={ask} />}
      />
    );
  }
  if (failed) {
    return (
      <Message
        icon="videocam-off-outline"
        title="Live try-on couldn't start"
        message="Close any other app that uses the camera, and check your connection."
        action={{ label: 'Retry', onPress: () => setFailed(false) }}
      />
    );
  }
  // Under another screen the camera is let go.
  if (access === 'asking' || !focused) return <Screen title={TITLE}>{null}</Screen>;
  return <LiveMirror title={TITLE} rack={rack} onFailure={() => setFailed(true)} />;
}

export function LiveTryOnScreen({ navigation, route }: ScreenProps<'LiveTryOn'>) {
  const { productId } = route.params;
  const product = useProduct(productId);
  const { data, refetch } = product;
  const isBeingRead = data?.tryOn?.status === 'reading';

  useEffect(() => {
    if (!isBeingRead) return;
    const poll = setInterval(() => void refetch(), READING_POLL_MS);
    return () => clearInterval(poll);
  }, [isBeingRead, refetch]);

  if (!data) {
    return (
      <Screen title={TITLE}>
        <Unloaded query={product} />
      </Screen>
    );
  }
  const opened = wearableOf(data);
  if (opened) return <WithCamera opened={opened} />;
  const isForLegs = data.tryOn && !hangsFromShoulders(data.tryOn.kind);
  if (isBeingRead && !isForLegs) {
    return (
      <Message
        icon="time-outline"
        title="Getting this garment ready"
        message="It is new in the shop. The camera will open in a moment."
      />
    );
  }
  return data.tryOnImageUrl ? (
    <Message
      icon="sparkles-outline"
      title="Try this one on a photo"
      message={
        isForLegs
          ? 'Live try-on shows tops and dresses. To see trousers and skirts on you, use a full-length photo.'
          : "This garment isn't ready for the live camera."
      }
      action={{
        label: 'Try on photo',
        onPress: () => navigation.replace('PhotoTryOn', { productId }),
      }}
    />
  ) : (
    <Message
      icon="shirt-outline"
      title="No try-on for this product"
      message="Its try-on image is no longer available."
      action={{ label: 'Go back', onPress: () => navigation.goBack() }}
    />
  );
}
