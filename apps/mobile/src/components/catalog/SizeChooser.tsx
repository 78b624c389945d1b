import type { Variant } from '@ar-clothing/contract';
import { Picker } from '@/components/ui';
import { stockLabel } from '@/utils/stock';

type Props = {
  variants: Variant[];
  /** The chosen variant's id. */
  value: string | undefined;
  onChange: (variantId: string) => void;
  error?: string;
};

export function SizeChooser({ variants, ...picker }: Props) {
  return (
    <Picker
      {...picker}
      label="Size"
      placeholder="Choose your size"
      options={variants.map(({ id, size, stock }) => ({
        value: id,
        label: `${size} · ${stockLabel(stock)}`,
      }))}
    />
  );
}
