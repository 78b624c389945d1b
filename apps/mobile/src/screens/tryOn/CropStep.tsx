import type { GarmentKind } from '@ar-clothing/contract';
import { ActionRow } from '@/components/tryOn/ActionRow';
import { CropFrame } from '@/components/tryOn/CropFrame';
import { CropTools } from '@/components/tryOn/CropTools';
import { Stage } from '@/components/tryOn/Stage';
import { Notice, Screen, Text } from '@/components/ui';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useOnline } from '@/hooks/device/use-online';
import { type Draft, useCroppedPhoto } from '@/hooks/tryOn/use-portrait';
import { useStepBack } from '@/hooks/tryOn/use-step-back';
import type { Crop } from '@/utils/tryOn/crop';
import { FRAMING, OFFLINE_MESSAGE } from '@/utils/tryOn/wording';

type Props = {
  draft: Draft;
  kind: GarmentKind;
  onChange: (crop: Crop) => void;
  onBack: () => void;
  onCropped: (uri: string) => void;
};

const TITLE = 'Frame your photo';
const FILL_THE_OUTLINE = 'Drag and pinch until you roughly fill the outline.';
const LEAVE_LEGS_IN = 'Leave your legs in to try trousers and skirts too.';

export function CropStep({ draft, kind, onChange, onBack, onCropped }: Props) {
  const { submit, isBusy } = useCroppedPhoto(draft, onCropped);
  const isOnline = useOnline();
  useStepBack(onBack);
  useAnnouncement(TITLE);

  return (
    <Screen
      title={TITLE}
      footer={
        <>
          <Notice tone="warning" message={isOnline ? undefined : OFFLINE_MESSAGE} />
          <ActionRow
            actions={[
              draft.isTaken ? { variant: 'outline', label: 'Retake', onPress: onBack } : undefined,
              {
                label: 'Try it on',
                busy: isBusy,
                disabled: !isOnline,
                onPress: () => submit(draft.crop),
              },
            ]}
          />
        </>
      }
    >
      <Stage>
        {(frame) => <CropFrame {...draft} frame={frame} kind={kind} onChange={onChange} />}
      </Stage>
      <Text color="body" centered>
        {FRAMING[kind]}. {kind === 'top' ? LEAVE_LEGS_IN : FILL_THE_OUTLINE}
      </Text>
      <CropTools picture={draft.portrait} crop={draft.crop} onChange={onChange} />
    </Screen>
  );
}
