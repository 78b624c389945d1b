import { FormikProvider, type FormikValues } from 'formik';
import type { ReactNode } from 'react';
import type { Form } from '@/hooks/ui/use-form';
import { Button } from './Button';
import { DiscardGuard } from './DiscardGuard';
import { Notice } from './Notice';
import { Screen } from './Screen';

type Props<Values extends FormikValues> = {
  title: string;
  form: Form<Values>;
  /** Replaces the Save button. */
  actions?: ReactNode;
  headerRight?: ReactNode;
  unsaved?: boolean;
  children: ReactNode;
};

/** A form with a pinned Save, the reason why it failed, and a question before edits are lost. */
export function FormScreen<Values extends FormikValues>({
  form,
  actions,
  unsaved = form.dirty,
  children,
  ...screen
}: Props<Values>) {
  const invalid = form.submitCount > 0 && !form.isValid;
  return (
    <Screen
      {...screen}
      footer={
        <>
          <Notice message={form.failure ?? (invalid ? 'Check the fields marked in red.' : '')} />
          {actions ?? <Button label="Save" busy={form.isSubmitting} onPress={form.submit} />}
        </>
      }
    >
      <FormikProvider value={form}>{children}</FormikProvider>
      <DiscardGuard unsaved={unsaved} />
    </Screen>
  );
}
