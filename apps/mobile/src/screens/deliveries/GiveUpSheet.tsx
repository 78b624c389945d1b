import type { Delivery } from '@ar-clothing/contract';
import { FormikProvider } from 'formik';
import { ConfirmSheet, Field } from '@/components/ui';
import { useGiveUpForm } from '@/hooks/deliveries/use-deliveries';

type Props = { job: Delivery; visible: boolean; onClose: () => void };

/** Stays mounted while closed, so that a typed reason is still there when it opens again. */
export function GiveUpSheet({ job, visible, onClose }: Props) {
  const form = useGiveUpForm(job);
  return (
    <ConfirmSheet
      visible={visible}
      title="Can't deliver?"
      message={
        job.status === 'picked_up'
          ? 'This ends the job and alerts our team. Please take the parcel back to the shop.'
          : 'This ends the job, and our team finds another partner for it.'
      }
      cancelLabel="Keep job"
      confirmLabel="End job"
      busy={form.isSubmitting}
      error={form.failure}
      onConfirm={form.submit}
      onClose={onClose}
    >
      <FormikProvider value={form}>
        <Field name="reason" label="Reason" multiline />
      </FormikProvider>
    </ConfirmSheet>
  );
}
