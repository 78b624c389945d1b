import { TRYON, type TryOnJob } from '@ar-clothing/contract';
import { useState } from 'react';
import { TryOnCard } from '@/components/tryOn/TryOnCard';
import { ConfirmSheet, PagedList, Screen } from '@/components/ui';
import { useMyTryOns } from '@/hooks/tryOn/use-past-try-ons';
import type { ScreenProps } from '@/navigation/routes';
import { messageOf } from '@/utils/errors';

export function MyTryOnsScreen({ navigation }: ScreenProps<'MyTryOns'>) {
  const { jobs, open, remove } = useMyTryOns();
  const [doomed, setDoomed] = useState<TryOnJob>();

  function close() {
    setDoomed(undefined);
    remove.reset();
  }

  return (
    <Screen title="My try-ons" scroll={false}>
      <PagedList
        query={jobs}
        columns={2}
        empty={{
          icon: 'sparkles-outline',
          title: 'No try-ons yet',
          message: `Open a product with the Try-on badge to see it on you. Results stay here for up to ${TRYON.keepDays} days.`,
          action: {
            label: 'Browse the shop',
            onPress: () => navigation.popTo('Tabs', { screen: 'Shop' }),
          },
        }}
        renderItem={(job) => (
          <TryOnCard
            job={job}
            onPress={() => {
              open(job);
              navigation.push('PhotoTryOn', { productId: job.productId });
            }}
            onDelete={() => setDoomed(job)}
          />
        )}
      />
      <ConfirmSheet
        visible={doomed !== undefined}
        title="Delete this try-on?"
        message="The result goes at once. Your photo goes too, unless another try-on uses it."
        confirmLabel="Delete"
        busy={remove.isPending}
        error={remove.error ? messageOf(remove.error) : undefined}
        onConfirm={() => doomed && remove.mutate(doomed, { onSuccess: close })}
        onClose={close}
      />
    </Screen>
  );
}
