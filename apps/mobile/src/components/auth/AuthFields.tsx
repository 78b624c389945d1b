import type { Role } from '@ar-clothing/contract';
import { useField } from 'formik';
import { Field, PickerField } from '@/components/ui';
import { ROLE_HINTS, ROLE_OPTIONS } from '@/constants/roles';

export function EmailField({ onSubmit }: { onSubmit?: () => void }) {
  return (
    <Field
      name="email"
      label="E-mail"
      placeholder="name@example.com"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      onSubmitEditing={onSubmit}
    />
  );
}

type PasswordProps = { isNew?: boolean; hint?: string; onSubmit?: () => void };

export function PasswordField({ isNew, hint, onSubmit }: PasswordProps) {
  return (
    <Field
      name="password"
      label="Password"
      hint={hint}
      secureTextEntry
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      onSubmitEditing={onSubmit}
    />
  );
}

export function RoleField() {
  const [{ value }] = useField<Role>('role');
  return <PickerField name="role" label="Role" options={ROLE_OPTIONS} hint={ROLE_HINTS[value]} />;
}
