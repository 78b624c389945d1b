import { phoneSchema, type ProfilePatch, type Reauth, type User } from '@ar-clothing/contract';
import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { object } from 'yup';
import { accountService } from '@/services/accountService';
import type { PickedPicture } from '@/services/device/imagePicker';
import { uploadPicture } from '@/services/mediaService';
import { endSession, refreshStoredUser } from '@/stores/session';
import { changedFields } from '@/utils/changedFields';
import { hasCode, isUnanswered } from '@/utils/errors';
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
    refreshStoredUser(user);
  };
}

export function useProfileForm(user: User | null, onSaved: () => void) {
  const save = useSaveProfile();
  const [opened] = useState({ name: user?.name ?? '', phone: user?.phone ?? '' });
  return useForm({
    initialValues: opened,
    schema: object({ name: nameRule, phone: contractRule(phoneSchema) }),
    save: (values) => save(changedFields(opened, values)),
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

type ToggleChange = Partial<User['notifications']>;
const TOGGLES_KEY = ['notification-toggles'];

/** A switch moves at once, and moves back if the change cannot be saved. It is sent alone. */
export function useNotificationToggles() {
  const save = useSaveProfile();
  const { mutate } = useMutation({
    mutationKey: TOGGLES_KEY,
    mutationFn: (notifications: ToggleChange) => save({ notifications }),
    scope: { id: TOGGLES_KEY[0] },
    onError: toast.error,
  });
  const waiting = useMutationState({
    filters: { mutationKey: TOGGLES_KEY, status: 'pending' },
    select: ({ state }) => state.variables as ToggleChange,
  });
  const unsaved: ToggleChange = Object.assign({}, ...waiting);
  return { unsaved, change: (changed: ToggleChange) => mutate(changed) };
}

export function useDeletionForm(user: User) {
  const requestIdToken = useGoogleIdToken();

  async function requestDeletion(proof: Reauth) {
    try {
      await accountService.requestDeletion(proof);
    } catch (error) {
      const mayBeDone = isUnanswered(error) || hasCode(error, 'account_closed');
      if (!mayBeDone || !(await accountService.isDeleted(user.id).catch(() => false))) throw error;
    }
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
