import { useOpenSettings } from '@/hooks/device/use-system-settings';
import { ConfirmSheet } from './ConfirmSheet';

const WORDS = {
  camera: {
    title: 'Camera access is off',
    message: 'Allow the camera in Settings to take a photo, or choose one from your library.',
  },
  gallery: {
    title: 'Saving to photos is off',
    message:
      'Allow the app to add photos in Settings, then save again. It never reads your other photos.',
  },
};

type Props = { permission: keyof typeof WORDS; visible: boolean; onClose: () => void };

/** Explains a refused permission, and offers the way to grant it. */
export function PermissionSheet({ permission, ...sheet }: Props) {
  const openSettings = useOpenSettings();
  return (
    <ConfirmSheet
      {...sheet}
      {...WORDS[permission]}
      confirmLabel="Open settings"
      onConfirm={() => {
        sheet.onClose();
        openSettings();
      }}
    />
  );
}
