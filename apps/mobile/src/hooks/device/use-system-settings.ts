import { openSystemSettings } from '@/services/device/systemSettings';

/** Opens the place where a refused permission can be granted. */
export const useOpenSettings = () => openSystemSettings;
