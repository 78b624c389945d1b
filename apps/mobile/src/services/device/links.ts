import { Linking } from 'react-native';
import { toast } from '@/utils/toast';

export const openPage = (url: string) =>
  void Linking.openURL(url).catch(() => toast.error(`Couldn't open ${url}`));

export const writeMail = (address: string) =>
  void Linking.openURL(`mailto:${address}`).catch(() =>
    toast.error(`No mail app is set up. Write to ${address}`),
  );
