import type { Role } from '@ar-clothing/contract';
import { FormikProvider } from 'formik';
import { StyleSheet, View } from 'react-native';
import { PasswordField, RoleField } from '@/components/auth/AuthFields';
import { Button, Notice, Sheet, Text } from '@/components/ui';
import { colors, space } from '@/constants/theme';
import { type GoogleStep, useGoogleSignIn, useGoogleStepForm } from '@/hooks/auth/use-google';

type StepProps = { step: GoogleStep; role: Role; onClose: () => void };

function StepSheet({ step, role, onClose }: StepProps) {
  const form = useGoogleStepForm(step, role);
  const isNew = step.needs === 'role';
  return (
    <Sheet visible title={isNew ? 'Choose your role' : 'Link your account'} onClose={onClose}>
      <FormikProvider value={form}>
        <Text color="body">
          {isNew
            ? 'One more step to create your account.'
            : 'This e-mail address already has an account. Enter its password once to link Google to it.'}
        </Text>
        {isNew ? <RoleField /> : <PasswordField onSubmit={form.submit} />}
        <Notice message={form.failure} />
        <Button
          label={isNew ? 'Create account' : 'Link and sign in'}
          busy={form.isSubmitting}
          onPress={form.submit}
        />
      </FormikProvider>
    </Sheet>
  );
}

/** `role` is what a new user has already chosen, if anything. */
export function GoogleSignIn({ role = 'customer' }: { role?: Role }) {
  const google = useGoogleSignIn();
  if (!google.offered) return null;
  return (
    <>
      <View style={styles.rule}>
        <View style={styles.line} />
        <Text variant="caption" color="muted">
          or
        </Text>
        <View style={styles.line} />
      </View>
      <Button
        variant="outline"
        icon="logo-google"
        label="Continue with Google"
        busy={google.busy}
        onPress={google.start}
      />
      {google.step && <StepSheet step={google.step} role={role} onClose={google.cancel} />}
    </>
  );
}

const styles = StyleSheet.create({
  rule: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
});
