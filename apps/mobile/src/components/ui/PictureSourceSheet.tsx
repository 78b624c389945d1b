import { useRef } from 'react';
import {
  type PickedPicture,
  type PictureSource,
  usePicturePicker,
} from '@/hooks/device/use-picture-picker';
import { PermissionSheet } from './PermissionSheet';
import { MenuRow, RowGroup } from './Rows';
import { Sheet, type SheetProps } from './Sheet';

type Props = Omit<SheetProps, 'onClosed'> & {
  limit?: number;
  onPicked: (pictures: PickedPicture[]) => void;
};

/** Offers the library and the camera, and explains a refused camera. Children are further rows. */
export function PictureSourceSheet({ limit, onPicked, children, ...sheet }: Props) {
  const { pick, cameraDenied, dismissDenial } = usePicturePicker(onPicked, limit);
  const chosen = useRef<PictureSource>(undefined);

  function choose(source: PictureSource) {
    chosen.current = source;
    sheet.onClose();
  }

  function openPicker() {
    if (chosen.current) void pick(chosen.current);
    chosen.current = undefined;
  }

  return (
    <>
      <Sheet {...sheet} onClosed={openPicker}>
        <RowGroup>
          <MenuRow
            icon="images-outline"
            label="Choose from library"
            onPress={() => choose('library')}
          />
          <MenuRow icon="camera-outline" label="Take a photo" onPress={() => choose('camera')} />
          {children}
        </RowGroup>
      </Sheet>
      <PermissionSheet permission="camera" visible={cameraDenied} onClose={dismissDenial} />
    </>
  );
}
