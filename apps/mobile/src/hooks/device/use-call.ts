import { startCall } from '@/services/device/phoneCall';

export const useCall = () => startCall;
