import { useState } from 'react';
import { ConfirmSheet, IconButton } from '@/components/ui';
import type { Archiving } from '@/hooks/listing/use-own-products';
import { messageOf } from '@/utils/errors';

type Props = { productId: string; archive: Archiving; onArchived: () => void };

export function ArchiveButton({ productId, archive, onArchived }: Props) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <IconButton icon="archive-outline" label="Archive product" onPress={() => setAsking(true)} />
      <ConfirmSheet
        visible={asking && !archive.isSuccess}
        title="Archive this product?"
        message="It leaves the shop, and orders already placed are not affected. You can publish it again from Archived."
        confirmLabel="Archive"
        busy={archive.isPending}
        error={archive.error ? messageOf(archive.error) : undefined}
        onConfirm={() => archive.mutate(productId)}
        onClose={() => !archive.isPending && setAsking(false)}
        onClosed={() => archive.isSuccess && onArchived()}
      />
    </>
  );
}
