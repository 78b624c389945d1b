import { type Category, PRODUCT } from '@ar-clothing/contract';
import { StyleSheet, TextInput, View } from 'react-native';
import { ChipRow, Icon, IconButton } from '@/components/ui';
import { colors, fonts, radius, size, space } from '@/constants/theme';

export function SearchBox({
  value,
  onChange,
}: {
  value: string;
  onChange: (text: string) => void;
}) {
  return (
    <View style={styles.search}>
      <TextInput
        role="searchbox"
        aria-label="Search products"
        placeholder="Search products"
        placeholderTextColor={colors.muted}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={PRODUCT.maxSearch}
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
      <View style={styles.lens}>
        <Icon name="search" size={18} color="muted" />
      </View>
      {value !== '' && (
        <IconButton
          icon="close"
          color="muted"
          label="Clear search"
          onPress={() => onChange('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}

type ChipsProps = {
  categories: Category[];
  chosenId: string | undefined;
  onChoose: (id: string | undefined) => void;
};

export function CategoryChips({ categories, chosenId, onChoose }: ChipsProps) {
  const options = categories.map(({ id, name }) => ({ label: name, value: id }));
  return (
    <ChipRow
      label="Category"
      options={[{ label: 'All', value: undefined }, ...options]}
      value={chosenId}
      onChange={onChoose}
    />
  );
}

const styles = StyleSheet.create({
  search: { justifyContent: 'center', marginHorizontal: space.lg },
  input: {
    minHeight: size.touch,
    paddingLeft: 40,
    paddingRight: size.touch,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
    fontFamily: fonts.regular,
    fontSize: 14,
    color: colors.text,
  },
  lens: { position: 'absolute', left: 14, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
