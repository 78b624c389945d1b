import {
  GARMENT_KINDS,
  type GarmentCut,
  hangsFromShoulders,
  LENGTHS_BY_KIND,
  SLEEVES,
} from '@ar-clothing/contract';
import { StyleSheet, View } from 'react-native';
import { Chip, Labelled } from '@/components/ui';
import { space } from '@/constants/theme';
import { CUT_LABELS } from '@/utils/listing/cut';
import type { Verdict } from '@/utils/listing/verdict';

type Choice = GarmentCut[keyof GarmentCut];

type RowProps<T> = {
  label: string;
  error?: string;
  choices: readonly T[];
  value: T;
  onChange: (value: T) => void;
};

function ChoiceRow<T extends Choice>({ label, error, choices, value, onChange }: RowProps<T>) {
  return (
    <Labelled label={label} error={error} style={styles.group}>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {choices.map((choice) => (
          <Chip
            key={choice}
            label={CUT_LABELS[choice]}
            selected={choice === value}
            onPress={() => onChange(choice)}
          />
        ))}
      </View>
    </Labelled>
  );
}

type Props = { cut: GarmentCut; verdict: Verdict; onChange: (choice: Partial<GarmentCut>) => void };

export function CutChoices({ cut, verdict, onChange }: Props) {
  const errorOf = (choice: keyof GarmentCut) =>
    verdict.remedy === choice ? 'Check this choice' : undefined;
  return (
    <>
      <ChoiceRow
        label="Kind of garment"
        choices={GARMENT_KINDS}
        value={cut.kind}
        error={errorOf('kind')}
        onChange={(kind) => onChange({ kind })}
      />
      {hangsFromShoulders(cut.kind) && (
        <ChoiceRow
          label="Sleeves"
          choices={SLEEVES}
          value={cut.sleeve}
          error={errorOf('sleeve')}
          onChange={(sleeve) => onChange({ sleeve })}
        />
      )}
      <ChoiceRow
        label="Length"
        choices={LENGTHS_BY_KIND[cut.kind]}
        value={cut.length}
        error={errorOf('length')}
        onChange={(length) => onChange({ length })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
