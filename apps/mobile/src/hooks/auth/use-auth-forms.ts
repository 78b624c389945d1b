import { type Role, signInSchema, signUpSchema } from '@ar-clothing/contract';
import { useState } from 'react';
import { object } from 'yup';
import { accountService } from '@/services/accountService';
import { startSession } from '@/stores/session';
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

export const useSignUpForm = () =>
  useForm({
    initialValues: { name: '', email: '', password: '', role: 'customer' as Role },
    schema: object({ name: nameRule, email, password: contractRule(signUpSchema.shape.password) }),
    save: (values) => accountService.signUp(values).then(startSession),
  });

export function useForgotPasswordForm(typedEmail: string) {
  const [sent, setSent] = useState(false);
  const form = useForm({
    initialValues: { email: typedEmail },
    schema: object({ email }),
    save: (values) => accountService.sendResetLink(values.email),
    onSaved: () => setSent(true),
  });
  return { form, sent };
}
