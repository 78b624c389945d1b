import { Linking } from 'react-native';
import { toast } from '@/utils/toast';

export const startCall = (phone: string) =>
  void Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() =>
    toast.error('This device cannot make calls.'),
  );
