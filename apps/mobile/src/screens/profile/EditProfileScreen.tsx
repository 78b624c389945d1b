import { Field, FormScreen } from '@/components/ui';
import { useProfileForm } from '@/hooks/profile/use-profile';
import { useUser } from '@/hooks/auth/use-session';
import type { ScreenProps } from '@/navigation/routes';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>) {
  const form = useProfileForm(useUser(), () => navigation.goBack());
  return (
    <FormScreen title="Name and phone" form={form}>
      <Field name="name" label="Name" autoComplete="name" autoCapitalize="words" />
      <Field
        name="phone"
        label="Phone"
        hint="Optional. Used to reach you about a delivery."
        inputMode="tel"
        autoComplete="tel"
      />
    </FormScreen>
  );
}
