import { toast } from '@/utils/toast';

/** A page cannot open the browser's settings, so it says where they are. */
export const openSystemSettings = () =>
  toast.info('Allow access in the site settings, beside the address bar.');
