import { ACCOUNT, type Role, type User } from '@ar-clothing/contract';
import { FormikProvider } from 'formik';
import { PasswordField } from '@/components/auth/AuthFields';
import { Button, Notice, Sheet, Text } from '@/components/ui';
import { useDeletionForm } from '@/hooks/profile/use-profile';
import { messageOf } from '@/utils/errors';

const OPEN_ORDERS =
  'Orders that are not yet picked up are cancelled and refunded. Our team takes over parcels that are on the way.';

const AT_ONCE: Record<Role, string> = {
  customer: `Your try-on photos are deleted at once. ${OPEN_ORDERS}`,
  retailer: `Your products are hidden at once, and erased with your details. ${OPEN_ORDERS}`,
  partner: 'Our team takes over any delivery that you hold.',
};

export function DeleteAccountSheet({ user, onClose }: { user: User; onClose: () => void }) {
  const { form, google } = useDeletionForm(user);
  return (
    <Sheet visible title="Delete your account?" onClose={onClose}>
      <Notice
        tone="warning"
        message="This cannot be undone. You will be signed out, and cannot sign in again."
      />
      <Text color="body">{AT_ONCE[user.role]}</Text>
      <Text color="body">
        Your details are erased within {ACCOUNT.eraseByDays} days. Order amounts stay in our
        records, without your name.
      </Text>
      {(user.hasPassword || !google) && (
        <FormikProvider value={form}>
          <PasswordField />
          <Notice message={form.failure} />
          <Button label="Delete account" busy={form.isSubmitting} onPress={form.submit} />
        </FormikProvider>
      )}
      {google && (
        <>
          <Notice message={google.error ? messageOf(google.error) : undefined} />
          <Button
            variant={user.hasPassword ? 'outline' : 'filled'}
            icon="logo-google"
            label="Confirm with Google and delete"
            busy={google.isPending}
            onPress={() => google.mutate()}
          />
        </>
      )}
    </Sheet>
  );
}
