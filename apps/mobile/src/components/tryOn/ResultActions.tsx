import type { Product } from '@ar-clothing/contract';
import { Button, PermissionSheet } from '@/components/ui';
import { useSaveResult } from '@/hooks/use-save-result';
import { ActionRow } from './ActionRow';

/** Without a product, which may have left the shop, the picture can still be saved. */
export function ResultActions({ resultKey }: { resultKey: string; product?: Product }) {
  const { save, isSaving, isDenied, dismissDenial } = useSaveResult(resultKey);
  return (
    <>
      <ActionRow>
        <Button
          variant="outline"
          icon="download-outline"
          label="Save"
          busy={isSaving}
          onPress={save}
        />
      </ActionRow>
      <PermissionSheet permission="gallery" visible={isDenied} onClose={dismissDenial} />
    </>
  );
}
