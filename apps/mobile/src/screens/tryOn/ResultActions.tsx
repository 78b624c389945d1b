import { useState } from 'react';
import { ResultBar } from '@/components/tryOn/ResultBar';
import { PermissionSheet } from '@/components/ui';
import { useSaveResult } from '@/hooks/tryOn/use-save-result';
import { type Piece, productsOf } from '@/utils/tryOn/looks';
import { SharingSheet } from './SharingSheet';
import { SizesSheet } from './SizesSheet';

type Props = {
  /** Missing while the result is awaited: the bar keeps its place, and takes no tap. */
  resultKey: string | undefined;
  pieces: Piece[];
  onCompare: () => void;
};

/** With no product, which may have left the shop, the picture can still be saved and shared. */
export function ResultActions({ resultKey, pieces, onCompare }: Props) {
  const { save, isSaving, isDenied, dismissDenial } = useSaveResult(resultKey);
  const [sheet, setSheet] = useState<'sizes' | 'sharing'>();
  const close = () => setSheet(undefined);
  const products = productsOf(pieces);
  const label = products.length > 1 ? 'Add both to cart' : 'Add to cart';
  return (
    <>
      <ResultBar
        disabled={!resultKey}
        tools={[
          { label: 'Compare', icon: 'copy-outline', onPress: onCompare },
          { label: 'Share', icon: 'share-outline', onPress: () => setSheet('sharing') },
          { label: 'Save', icon: 'download-outline', busy: isSaving, onPress: save },
        ]}
        main={products.length > 0 ? { label, onPress: () => setSheet('sizes') } : undefined}
      />
      {sheet === 'sizes' && <SizesSheet products={products} onClose={close} />}
      {sheet === 'sharing' && resultKey && (
        <SharingSheet resultKey={resultKey} pieces={pieces} onClose={close} />
      )}
      <PermissionSheet permission="gallery" visible={isDenied} onClose={dismissDenial} />
    </>
  );
}
