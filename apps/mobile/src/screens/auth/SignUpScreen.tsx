import { ACCOUNT } from '@ar-clothing/contract';
import { FormikProvider } from 'formik';
import { EmailField, PasswordField, RoleField } from '@/components/auth/AuthFields';
import { GoogleSignIn } from '@/components/auth/GoogleSignIn';
import { Button, DiscardGuard, Field, Notice, Screen } from '@/components/ui';
import { useSignUpForm } from '@/hooks/auth/use-auth-forms';

export function SignUpScreen() {
  const form = useSignUpForm();
  return (
    <Screen title="Sign up">
      <FormikProvider value={form}>
        <Field name="name" label="Name" autoComplete="name" autoCapitalize="words" />
        <EmailField />
        <PasswordField isNew hint={`At least ${ACCOUNT.minPassword} characters.`} />
        <RoleField />
      </FormikProvider>
      <Notice message={form.failure} />
      <Button label="Create account" busy={form.isSubmitting} onPress={form.submit} />
      <GoogleSignIn />
      <DiscardGuard unsaved={form.dirty} />
    </Screen>
  );
}
