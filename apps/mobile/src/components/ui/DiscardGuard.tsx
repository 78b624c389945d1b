import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { ConfirmSheet } from './ConfirmSheet';

/** Asks before the screen is left, by any route, while it holds unsaved changes. */
export function DiscardGuard({ unsaved }: { unsaved: boolean }) {
  const navigation = useNavigation();
  const [asked, setAsked] = useState<NavigationAction>();
  const confirmed = useRef<NavigationAction>(undefined);
  usePreventRemove(unsaved, ({ data }) => setAsked(data.action));
  return (
    <ConfirmSheet
      visible={asked !== undefined}
      title="Discard your changes?"
      message="What you changed here has not been saved."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      onConfirm={() => {
        confirmed.current = asked;
        setAsked(undefined);
      }}
      onClose={() => setAsked(undefined)}
      onClosed={() => confirmed.current && navigation.dispatch(confirmed.current)}
    />
  );
}
