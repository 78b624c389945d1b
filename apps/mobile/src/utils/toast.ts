import Toast from 'react-native-toast-message';
import { hasCode, messageOf } from './errors';

type Extras = { detail?: string; onPress?: () => void };

function show(type: 'success' | 'info' | 'error', message: string, extras: Extras = {}) {
  const onPress = () => {
    Toast.hide();
    extras.onPress?.();
  };
  Toast.show({ type, text1: message, text2: extras.detail, onPress });
}

export const toast = {
  success: (message: string, extras?: Extras) => show('success', message, extras),
  info: (message: string, extras?: Extras) => show('info', message, extras),
  /** Takes a message, or whatever was thrown. Nobody is waiting to hear of an aborted call. */
  error(problem: unknown) {
    if (hasCode(problem, 'aborted')) return;
    show('error', typeof problem === 'string' ? problem : messageOf(problem));
  },
};
