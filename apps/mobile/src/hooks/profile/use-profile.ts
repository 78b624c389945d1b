import { phoneSchema, type ProfilePatch, type Reauth, type User } from '@ar-clothing/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { object } from 'yup';
import { accountService } from '@/services/accountService';
import type { PickedPicture } from '@/services/device/imagePicker';
import { uploadPicture } from '@/services/mediaService';
import { endSession, updateUser } from '@/stores/session';
import { toast } from '@/utils/toast';
import { contractRule } from '@/utils/validation';
import { nameRule, passwordRule } from '@/hooks/auth/use-auth-forms';
import { useForm } from '@/hooks/ui/use-form';
import { useGoogleIdToken } from '@/hooks/auth/use-google';
import { ACCOUNT_KEY } from '@/hooks/auth/use-session';

export function useSaveProfile() {
  const client = useQueryClient();
  return async (patch: ProfilePatch) => {
    const user = await accountService.update(patch);
    // A refresh that set out before the change would undo it on screen.
    await client.cancelQueries({ queryKey: ACCOUNT_KEY });
    updateUser(user);
  };
}

export function useProfileForm(user: User | null, onSaved: () => void) {
  return useForm({
    initialValues: { name: user?.name ?? '', phone: user?.phone ?? '' },
    schema: object({ name: nameRule, phone: contractRule(phoneSchema) }),
    save: useSaveProfile(),
    onSaved,
  });
}

/** Takes a picture to set, or null to remove the current one. */
export function useChangeAvatar() {
  const save = useSaveProfile();
  return useMutation({
    mutationFn: async (picture: PickedPicture | null) =>
      save({ avatarKey: picture && (await uploadPicture('avatar', picture)) }),
    onError: toast.error,
  });
}

/** A switch moves at once, and moves back if the change cannot be saved. */
export function useNotificationToggles(saved: User['notifications']) {
  const save = useSaveProfile();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (notifications: User['notifications']) => save({ notifications }),
    scope: { id: 'notification-toggles' },
    onError: toast.error,
  });
  const toggles = isPending ? variables : saved;
  return {
    toggles,
    change: (changed: Partial<User['notifications']>) => mutate({ ...toggles, ...changed }),
  };
}

export function useDeletionForm(user: User) {
  const requestIdToken = useGoogleIdToken();

  async function requestDeletion(proof: Reauth) {
    await accountService.requestDeletion(proof);
    await endSession();
    toast.success('Deletion requested. You have been signed out.');
  }

  const form = useForm({
    initialValues: { password: '' },
    schema: object({ password: passwordRule }),
    save: requestDeletion,
  });
  const google = useMutation({
    mutationFn: async () => {
      const idToken = await requestIdToken();
      if (idToken) await requestDeletion({ idToken });
    },
  });
  return { form, google: user.hasGoogle ? google : undefined };
}
