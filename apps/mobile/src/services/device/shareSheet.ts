import { shareAsync } from 'expo-sharing';

/** Hands a JPEG on this device to the system's share sheet. A phone's takes no words beside it. */
export const sharePicture = (uri: string, title: string) =>
  shareAsync(uri, { mimeType: 'image/jpeg', UTI: 'public.jpeg', dialogTitle: title });
