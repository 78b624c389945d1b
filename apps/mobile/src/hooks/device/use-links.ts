import { openPage, writeMail } from '@/services/device/links';

export const useLinks = () => ({ openPage, writeMail });
