import { DELIVERY } from '@ar-clothing/contract';
import { Notice, Text } from '@/components/ui';

const asClock = (seconds: number) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

export function LockNotice({ secondsLeft }: { secondsLeft: number }) {
  if (secondsLeft === 0) return null;
  return (
    <Notice message={`Locked after ${DELIVERY.maxWrongCodes} wrong codes`}>
      {/* Apart from the alert, which would otherwise be read out every second. */}
      <Text role="timer" variant="heading" color="accentDeep">
        Try again in {asClock(secondsLeft)}
      </Text>
    </Notice>
  );
}
