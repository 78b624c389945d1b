import type { GoogleSignIn, Role } from '@ar-clothing/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { object } from 'yup';
import { accountService } from '@/services/accountService';
import { offersGoogle, requestGoogleIdToken } from '@/services/device/googleSignIn';
import { startSession } from '@/stores/session';
import { hasCode } from '@/utils/errors';
import { toast } from '@/utils/toast';
import { passwordRule } from './use-auth-forms';
import { useForm } from '@/hooks/ui/use-form';
import { shopConfigQuery, useShopConfig } from '@/hooks/app/use-shop-config';

/** What the server still needs before it accepts a Google account. */
export type GoogleStep = { idToken: string; needs: 'role' | 'password' };

const signIn = (details: GoogleSignIn) =>
  accountService.signInWithGoogle(details).then(startSession);

export function useGoogleIdToken() {
  const client = useQueryClient();
  return async () =>
    requestGoogleIdToken((await client.ensureQueryData(shopConfigQuery)).googleStandIn);
}

export function useGoogleSignIn() {
  const config = useShopConfig();
  const requestIdToken = useGoogleIdToken();
  const [step, setStep] = useState<GoogleStep>();

  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      const idToken = await requestIdToken();
      if (!idToken) return;
      try {
        await signIn({ idToken });
      } catch (error) {
        if (!hasCode(error, 'role_required', 'password_required')) throw error;
        setStep({ idToken, needs: error.code === 'role_required' ? 'role' : 'password' });
      }
    },
    onError: toast.error,
  });

  return {
    offered: !config || offersGoogle(config.googleStandIn),
    start: () => mutate(),
    busy: isPending,
    step,
    cancel: () => setStep(undefined),
  };
}

export const useGoogleStepForm = ({ idToken, needs }: GoogleStep, chosenRole: Role) =>
  useForm({
    initialValues: { role: chosenRole, password: '' },
    schema: object(needs === 'password' ? { password: passwordRule } : {}),
    save: ({ role, password }) =>
      signIn(needs === 'role' ? { idToken, role } : { idToken, password }),
  });
