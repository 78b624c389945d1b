import { DELIVERY, type Delivery, toAsciiDigits } from '@ar-clothing/contract';
import { useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Button, Notice, Sheet, Text } from '@/components/ui';
import { useCodeForm } from '@/hooks/deliveries/use-deliveries';
import { useOnline } from '@/hooks/device/use-online';
import { CodeBoxes } from '@/components/deliveries/CodeBoxes';
import { LockNotice } from '@/components/deliveries/LockNotice';

const digitsOf = (typed: string) =>
  toAsciiDigits(typed).replace(/\D/g, '').slice(0, DELIVERY.codeLength);

type Props = { job: Delivery; lockSecondsLeft: number; onClose: () => void };

export function CodeSheet({ job, lockSecondsLeft, onClose }: Props) {
  const online = useOnline();
  const form = useCodeForm(job);
  const [focused, setFocused] = useState(false);
  const input = useRef<TextInput>(null);
  const isLocked = lockSecondsLeft > 0;
  const submit = () => {
    // Ready for another try.
    input.current?.focus();
    form.submit();
  };
  return (
    <Sheet visible title="Enter the delivery code" onClose={onClose}>
      <Text color="body">
        Ask the customer for the {DELIVERY.codeLength}-digit code on their order before you hand the
        parcel over.
      </Text>
      <View>
        <CodeBoxes digits={form.values.code} showsCaret={focused && !isLocked} dimmed={isLocked} />
        <TextInput
          ref={input}
          aria-label="Delivery code"
          autoFocus
          caretHidden
          autoComplete="off"
          inputMode="numeric"
          readOnly={isLocked}
          value={form.values.code}
          onChangeText={(typed) => void form.setFieldValue('code', digitsOf(typed))}
          onSubmitEditing={isLocked ? undefined : form.submit}
          submitBehavior="submit"
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={styles.input}
        />
      </View>
      {isLocked ? <LockNotice secondsLeft={lockSecondsLeft} /> : <Notice message={form.problem} />}
      <Button
        label="Confirm delivery"
        busy={form.isSubmitting}
        disabled={isLocked || !online}
        onPress={submit}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // One unseen field lies over the boxes. iOS sends no touches to a fully transparent view.
  input: {
    position: 'absolute',
    inset: 0,
    opacity: 0.02,
    color: 'transparent',
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
