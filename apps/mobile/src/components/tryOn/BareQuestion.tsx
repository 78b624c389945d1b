import { Sheet, Text } from '@/components/ui';
import type { Limbs } from '@/utils/tryOn/looks';
import { limbWords } from '@/utils/tryOn/wording';
import { ActionRow } from './ActionRow';

type Props = { limbs: Limbs[]; onAnswer: (isBare: boolean) => void; onClose: () => void };

/** Mount it to open it. */
export function BareQuestion({ limbs, onAnswer, onClose }: Props) {
  const shown = limbWords(limbs);
  return (
    <Sheet visible title={`Show your ${shown}?`} onClose={onClose}>
      <Text color="body">
        If your photo covers your {shown}, we can draw them bare where these clothes end, or leave
        them covered. We remember your choice, and you can change it under any result.
      </Text>
      <ActionRow
        actions={[
          { variant: 'outline', label: 'Keep covered', onPress: () => onAnswer(false) },
          { variant: 'outline', label: `Show ${shown}`, onPress: () => onAnswer(true) },
        ]}
      />
    </Sheet>
  );
}
