import { Linking } from 'react-native';

export const openSystemSettings = () => void Linking.openSettings();
