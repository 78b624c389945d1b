import type { Delivery } from '@ar-clothing/contract';
import { useState } from 'react';
import { Button } from '@/components/ui';
import { useCountdown } from '@/hooks/ui/use-countdown';
import { usePickUp } from '@/hooks/deliveries/use-deliveries';
import { useOnline } from '@/hooks/device/use-online';
import { CodeSheet } from './CodeSheet';
import { GiveUpSheet } from './GiveUpSheet';
import { LockNotice } from '@/components/deliveries/LockNotice';

/** The job's one next step, and the way out. */
export function JobActions({ job, lockEndsAt }: { job: Delivery; lockEndsAt: number | undefined }) {
  const online = useOnline();
  const pickUp = usePickUp(job);
  const lockSecondsLeft = useCountdown(lockEndsAt);
  const [sheet, setSheet] = useState<'code' | 'giveUp'>();
  const close = () => setSheet(undefined);
  return (
    <>
      {sheet !== 'code' && <LockNotice secondsLeft={lockSecondsLeft} />}
      {job.status === 'assigned' ? (
        <Button
          label="Picked up"
          busy={pickUp.isPending}
          disabled={!online}
          onPress={pickUp.mutate}
        />
      ) : (
        <Button
          label="Delivered"
          disabled={!online || lockSecondsLeft > 0}
          onPress={() => setSheet('code')}
        />
      )}
      <Button
        variant="text"
        label="Can't deliver"
        disabled={!online}
        onPress={() => setSheet('giveUp')}
      />
      {sheet === 'code' && (
        <CodeSheet job={job} lockSecondsLeft={lockSecondsLeft} onClose={close} />
      )}
      <GiveUpSheet job={job} visible={sheet === 'giveUp'} onClose={close} />
    </>
  );
}
