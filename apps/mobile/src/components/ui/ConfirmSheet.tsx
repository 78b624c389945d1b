import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

type Props = SheetProps & {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  busy?: boolean;
  /** Shown in the sheet, because on phones a toast would be hidden behind it. */
  error?: string;
};

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  busy,
  error,
  children,
  ...sheet
}: Props) {
  return (
    <Sheet {...sheet}>
      {!!message && <Text color="body">{message}</Text>}
      {children}
      <Notice message={error} />
      <View style={styles.actions}>
        <Button
          variant="outline"
          label={cancelLabel}
          onPress={sheet.onClose}
          style={styles.action}
        />
        <Button label={confirmLabel} onPress={onConfirm} busy={busy} style={styles.action} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: space.md },
  action: { flex: 1 },
});
