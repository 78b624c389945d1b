import { type Role, signInSchema, type SignUp, signUpSchema } from '@ar-clothing/contract';
import { useRef, useState } from 'react';
import { object } from 'yup';
import { accountService } from '@/services/accountService';
import { startSession } from '@/stores/session';
import { hasCode, isUnanswered } from '@/utils/errors';
import { contractRule } from '@/utils/validation';
import { useForm } from '@/hooks/ui/use-form';

const email = contractRule(signInSchema.shape.email, 'Enter your e-mail address');

export const passwordRule = contractRule(signInSchema.shape.password).required(
  'Enter your password',
);

export const nameRule = contractRule(signUpSchema.shape.name, 'Enter your name');

export const useSignInForm = () =>
  useForm({
    initialValues: { email: '', password: '' },
    schema: object({ email, password: passwordRule }),
    save: (values) => accountService.signIn(values).then(startSession),
  });

export function useSignUpForm() {
  const mayHaveSignedUp = useRef(false);

  async function signUp(details: SignUp) {
    try {
      return await accountService.signUp(details);
    } catch (error) {
      mayHaveSignedUp.current ||= isUnanswered(error);
      if (!mayHaveSignedUp.current || !hasCode(error, 'email_taken')) throw error;
      // The address may be taken by this very sign-up, whose first answer was lost.
      return accountService.signIn(details).catch(() => Promise.reject(error));
    }
  }

  return useForm({
    initialValues: { name: '', email: '', password: '', role: 'customer' as Role },
    schema: object({ name: nameRule, email, password: contractRule(signUpSchema.shape.password) }),
    save: (values) => signUp(values).then(startSession),
  });
}

export function useForgotPasswordForm(typedEmail: string) {
  const [sent, setSent] = useState(false);
  const form = useForm({
    initialValues: { email: typedEmail },
    schema: object({ email }),
    save: (values) =>
      accountService.sendResetLink(values.email).catch((error: unknown) => {
        if (!hasCode(error, 'rate_limited')) throw error;
      }),
    onSaved: () => setSent(true),
  });
  return { form, sent };
}
