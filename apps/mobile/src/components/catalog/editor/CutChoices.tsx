import {
  GARMENT_KINDS,
  type GarmentCut,
  hangsFromShoulders,
  LENGTHS_BY_KIND,
  SLEEVES,
  USUAL_CUT,
} from '@ar-clothing/contract';
import { StyleSheet, View } from 'react-native';
import { Chip, Labelled } from '@/components/ui';
import { space } from '@/constants/theme';

type Choice = GarmentCut[keyof GarmentCut];

const LABELS: Record<Choice, string> = {
  top: 'Top',
  dress: 'Dress',
  trousers: 'Trousers',
  skirt: 'Skirt',
  none: 'None',
  short: 'Short',
  three_quarter: '¾',
  long: 'Long',
  waist: 'Waist',
  hip: 'Hip',
  thigh: 'Thigh',
  knee: 'Knee',
  calf: 'Calf',
  ankle: 'Ankle',
};

type RowProps<T> = { label: string; choices: readonly T[]; value: T; onChange: (value: T) => void };

function ChoiceRow<T extends Choice>({ label, choices, value, onChange }: RowProps<T>) {
  return (
    <Labelled label={label} style={styles.group}>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {choices.map((choice) => (
          <Chip
            key={choice}
            label={LABELS[choice]}
            selected={choice === value}
            onPress={() => choice !== value && onChange(choice)}
          />
        ))}
      </View>
    </Labelled>
  );
}

export function CutChoices({
  cut,
  onChange,
}: {
  cut: GarmentCut;
  onChange: (cut: GarmentCut) => void;
}) {
  return (
    <>
      <ChoiceRow
        label="Kind of garment"
        choices={GARMENT_KINDS}
        value={cut.kind}
        onChange={(kind) => onChange(USUAL_CUT[kind])}
      />
      {hangsFromShoulders(cut.kind) && (
        <ChoiceRow
          label="Sleeves"
          choices={SLEEVES}
          value={cut.sleeve}
          onChange={(sleeve) => onChange({ ...cut, sleeve })}
        />
      )}
      <ChoiceRow
        label="Hem reaches"
        choices={LENGTHS_BY_KIND[cut.kind]}
        value={cut.length}
        onChange={(length) => onChange({ ...cut, length })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
