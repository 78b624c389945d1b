import { FormikProvider } from 'formik';
import { StyleSheet, View } from 'react-native';
import { EmailField, PasswordField } from '@/components/auth/AuthFields';
import { WelcomeArt } from '@/components/auth/WelcomeArt';
import { Button, Notice, Screen, Text } from '@/components/ui';
import { colors, radius, space } from '@/constants/theme';
import { useSignInForm } from '@/hooks/auth/use-auth-forms';
import type { ScreenProps } from '@/navigation/routes';
import { GoogleSignIn } from './GoogleSignIn';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const form = useSignInForm();
  return (
    <Screen>
      <View style={styles.hero}>
        <View style={styles.art}>
          <WelcomeArt />
        </View>
      </View>
      <View style={styles.words}>
        <Text role="heading" variant="title" color="heading" centered>
          Welcome to Ar Clothing
        </Text>
        <Text color="muted" centered>
          See it on yourself before you buy.
        </Text>
      </View>
      <FormikProvider value={form}>
        <EmailField />
        <View>
          <PasswordField onSubmit={form.submit} />
          <Button
            variant="text"
            label="Forgot password?"
            onPress={() => navigation.navigate('ForgotPassword', { email: form.values.email })}
            style={styles.forgot}
          />
        </View>
      </FormikProvider>
      <Notice message={form.failure} />
      <Button label="Sign in" busy={form.isSubmitting} onPress={form.submit} />
      <GoogleSignIn />
      <View style={styles.foot}>
        <Text color="muted">New here?</Text>
        <Button variant="text" label="Sign up" onPress={() => navigation.navigate('SignUp')} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    minHeight: 140,
    maxHeight: 280,
    marginTop: space.sm,
    borderRadius: radius.sheet,
    backgroundColor: colors.accentTint,
  },
  art: { position: 'absolute', inset: space.md },
  words: { gap: space.xs },
  forgot: { alignSelf: 'flex-end', marginBottom: -space.md },
  foot: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
});
