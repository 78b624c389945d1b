import { useState } from 'react';
import { ConfirmSheet, IconButton } from '@/components/ui';
import { useArchiveProduct } from '@/hooks/listing/use-own-products';
import { messageOf } from '@/utils/errors';

type Props = { productId: string; onArchived: () => void };

export function ArchiveButton({ productId, onArchived }: Props) {
  const [asking, setAsking] = useState(false);
  const archive = useArchiveProduct();
  return (
    <>
      <IconButton icon="archive-outline" label="Archive product" onPress={() => setAsking(true)} />
      <ConfirmSheet
        visible={asking}
        title="Archive this product?"
        message="It leaves the shop, and orders already placed are not affected. You can publish it again from Archived."
        confirmLabel="Archive"
        busy={archive.isPending}
        error={archive.error ? messageOf(archive.error) : undefined}
        onConfirm={() => archive.mutate(productId, { onSuccess: () => setAsking(false) })}
        onClose={() => !archive.isPending && setAsking(false)}
        onClosed={() => archive.isSuccess && onArchived()}
      />
    </>
  );
}
