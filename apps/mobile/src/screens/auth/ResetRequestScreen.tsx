import { FORGOT_PASSWORD_MESSAGE } from '@ar-clothing/contract';
import { FormikProvider } from 'formik';
import { EmailField } from '@/components/auth/AuthFields';
import { Button, BlankState, Notice, Screen, Text } from '@/components/ui';
import { useForgotPasswordForm } from '@/hooks/auth/use-auth-forms';
import type { ScreenProps } from '@/navigation/routes';

export function ResetRequestScreen({ navigation, route }: ScreenProps<'ForgotPassword'>) {
  const { form, sent } = useForgotPasswordForm(route.params.email);
  return (
    <Screen title="Forgot password">
      {sent ? (
        <BlankState
          icon="mail-outline"
          title={FORGOT_PASSWORD_MESSAGE}
          message="Open it within an hour to choose a new password. It may be in your spam folder. Only a few links are sent each hour."
          action={{ label: 'Back to sign in', onPress: () => navigation.goBack() }}
        />
      ) : (
        <FormikProvider value={form}>
          <Text color="body">
            Enter the address that you signed up with, and we will send a link to reset your
            password.
          </Text>
          <EmailField onSubmit={form.submit} />
          <Notice message={form.failure} />
          <Button label="Send reset link" busy={form.isSubmitting} onPress={form.submit} />
        </FormikProvider>
      )}
    </Screen>
  );
}
