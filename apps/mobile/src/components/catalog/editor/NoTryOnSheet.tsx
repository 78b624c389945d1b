import { useRef } from 'react';
import { Button, Sheet, Text } from '@/components/ui';

type Props = {
  visible: boolean;
  reason?: string;
  onCheck: () => void;
  onPublish: () => void;
  onClose: () => void;
};

/** Asks before a product goes on sale with a try-on image that shoppers will not be offered. */
export function NoTryOnSheet({ visible, reason, onCheck, onPublish, onClose }: Props) {
  const chosen = useRef<() => void>(undefined);

  function choose(action: () => void) {
    chosen.current = action;
    onClose();
  }

  function act() {
    chosen.current?.();
    chosen.current = undefined;
  }

  return (
    <Sheet
      visible={visible}
      title="Shoppers can't try this on yet"
      onClose={onClose}
      onClosed={act}
    >
      <Text color="body">{reason}</Text>
      <Button label="Put it right" onPress={() => choose(onCheck)} />
      <Button variant="outline" label="Publish without try-on" onPress={() => choose(onPublish)} />
    </Sheet>
  );
}
