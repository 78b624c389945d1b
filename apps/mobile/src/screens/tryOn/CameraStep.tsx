import type { GarmentKind } from '@ar-clothing/contract';
import type { CameraType, CameraView } from 'expo-camera';
import { useState } from 'react';
import { Stage } from '@/components/tryOn/Stage';
import { Viewfinder } from '@/components/tryOn/Viewfinder';
import { Button, BlankState, IconButton, Notice, Screen, Segments, Text } from '@/components/ui';
import { useCameraAccess } from '@/hooks/device/use-camera-access';
import type { PickedPicture } from '@/hooks/device/use-picture-picker';
import { useOpenSettings } from '@/hooks/device/use-system-settings';
import { useSelfTimer } from '@/hooks/tryOn/use-self-timer';
import { useStepBack } from '@/hooks/tryOn/use-step-back';
import { FRAMING } from '@/utils/tryOn/wording';

const TITLE = 'Take a photo';

const TIMERS = [
  { value: '0', label: 'No timer' },
  { value: '3', label: '3 seconds' },
  { value: '10', label: '10 seconds' },
] as const;

/** Outlasts the camera, so that Retake opens as it was left. */
export type CameraSetUp = { facing: CameraType; timer: (typeof TIMERS)[number]['value'] };

export const USUAL_SET_UP: CameraSetUp = { facing: 'front', timer: '10' };

type Props = {
  kind: GarmentKind;
  setUp: CameraSetUp;
  isOpening: boolean;
  /** Why the photo that was just taken cannot be used. */
  problem: string | undefined;
  onSetUp: (setUp: CameraSetUp) => void;
  onTaken: (photo: PickedPicture) => void;
  onBack: () => void;
};

function RunningCamera({
  kind,
  setUp,
  isOpening,
  problem,
  onSetUp,
  onTaken,
  onError,
}: Props & { onError: () => void }) {
  const [camera, setCamera] = useState<CameraView | null>(null);
  const { secondsLeft, isShooting, start, stop } = useSelfTimer(camera, onTaken);
  const { facing, timer } = setUp;
  const otherLens = facing === 'front' ? 'back' : 'front';
  const isCounting = secondsLeft > 0;

  return (
    <Screen
      title={TITLE}
      headerRight={
        <IconButton
          icon="camera-reverse-outline"
          label={`Use the ${otherLens} camera`}
          disabled={isCounting || isShooting}
          onPress={() => {
            setCamera(null);
            onSetUp({ timer, facing: otherLens });
          }}
        />
      }
      footer={
        <>
          <Notice message={problem} />
          {isCounting ? (
            <Button variant="outline" label="Stop the timer" onPress={stop} />
          ) : (
            <Button
              icon={timer === '0' ? 'camera-outline' : 'timer-outline'}
              label={timer === '0' ? 'Take the photo' : 'Start the timer'}
              busy={isShooting || isOpening}
              disabled={!camera}
              onPress={() => start(Number(timer))}
            />
          )}
        </>
      }
    >
      <Stage>
        {() => (
          <Viewfinder
            key={facing}
            facing={facing}
            kind={kind}
            secondsLeft={secondsLeft}
            onReady={setCamera}
            onError={onError}
          />
        )}
      </Stage>
      <Segments
        label="Timer"
        options={TIMERS}
        value={timer}
        onChange={(chosen) => {
          stop();
          onSetUp({ facing, timer: chosen });
        }}
      />
      <Text color="body" centered>
        Prop the phone upright at waist height and step back into the outline, arms a little out.{' '}
        {FRAMING[kind]}.
      </Text>
    </Screen>
  );
}

export function CameraStep(props: Props) {
  const { access, ask } = useCameraAccess();
  const openSettings = useOpenSettings();
  const [hasFailed, setFailed] = useState(false);
  useStepBack(props.onBack);

  if (access === 'asking') return <Screen title={TITLE}>{null}</Screen>;
  if (access === 'granted' && !hasFailed) {
    return <RunningCamera {...props} onError={() => setFailed(true)} />;
  }
  function tryAgain() {
    setFailed(false);
    void ask();
  }
  return (
    <Screen
      title={TITLE}
      footer={<Button variant="outline" label="Try again" onPress={tryAgain} />}
    >
      {access === 'denied' ? (
        <BlankState
          icon="videocam-off-outline"
          title="Camera access is off"
          message="Allow the camera in Settings to take a photo, or go back and pick one that you have."
          action={{ label: 'Open settings', onPress: openSettings }}
        />
      ) : (
        <BlankState
          icon="videocam-off-outline"
          title="The camera couldn't start"
          message="Close any other app that uses it, or go back and pick a photo that you have."
        />
      )}
    </Screen>
  );
}
