import { ACCOUNT } from '@ar-clothing/contract';
import { FormikProvider } from 'formik';
import { EmailField, PasswordField, RoleField } from '@/components/auth/AuthFields';
import { ShopLinks } from '@/components/profile/ShopLinks';
import { Button, DiscardGuard, Field, Notice, Screen } from '@/components/ui';
import { useShopConfig } from '@/hooks/app/use-shop-config';
import { useSignUpForm } from '@/hooks/auth/use-auth-forms';
import { GoogleSignIn } from './GoogleSignIn';

export function SignUpScreen() {
  const form = useSignUpForm();
  const config = useShopConfig();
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
      <GoogleSignIn role={form.values.role} />
      <ShopLinks config={config} />
      <DiscardGuard unsaved={form.dirty} />
    </Screen>
  );
}
