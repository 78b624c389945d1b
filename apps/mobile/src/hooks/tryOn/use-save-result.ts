import { useMutation } from '@tanstack/react-query';
import { saveToGallery } from '@/services/device/gallery';
import { downloadPhoto } from '@/services/device/photoFiles';
import { PermissionDenied, UserError } from '@/utils/errors';
import { toast } from '@/utils/toast';
import { useMediaSource } from '@/hooks/ui/use-media-source';

export function useSaveResult(resultKey: string | undefined) {
  const source = useMediaSource(resultKey, { personal: true });
  const saving = useMutation({
    async mutationFn() {
      if (!source?.headers) return;
      const uri = await downloadPhoto(source.uri, source.headers).catch(() => {
        throw new UserError("Couldn't download the picture. Check your connection and save again.");
      });
      await saveToGallery(uri);
    },
    onSuccess: () => toast.success('Saved to your photos'),
    onError: (error) => error instanceof PermissionDenied || toast.error(error),
  });
  return {
    save: () => saving.mutate(),
    isSaving: saving.isPending,
    isDenied: saving.error instanceof PermissionDenied,
    dismissDenial: saving.reset,
  };
}
