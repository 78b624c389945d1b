import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the screen from sleeping for as long as it is rendered. */
export function KeepAwake() {
  // Letting go throws where the lock was refused, as it is in a browser without HTTPS.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
