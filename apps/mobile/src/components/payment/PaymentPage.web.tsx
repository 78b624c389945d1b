import { useEffect, useEffectEvent, useRef } from 'react';
import { BlankState } from '@/components/ui';
import { endingAt, type PaymentPageProps } from '@/utils/paymentPage';

const FILL = { flex: 1, width: '100%', border: 0 };

function FramedPage({ url, onEnded }: PaymentPageProps) {
  return (
    <iframe
      title="Payment page"
      src={url}
      style={FILL}
      onLoad={({ currentTarget }) => {
        const ending = endingAt(currentTarget.contentDocument?.URL ?? '', url);
        if (ending) onEnded(ending);
      }}
    />
  );
}

function PageInWindow({ url }: PaymentPageProps) {
  const opened = useRef<Window | null>(null);
  function open() {
    if (opened.current?.closed === false) opened.current.focus();
    else opened.current = window.open(url);
  }

  // A browser may block this first try, as it does not follow a tap directly.
  const openAtOnce = useEffectEvent(open);
  useEffect(() => {
    openAtOnce();
    return () => opened.current?.close();
  }, []);

  return (
    <BlankState
      icon="lock-closed-outline"
      title="Pay in SafePay's window"
      message="This screen moves on by itself once you have paid."
      action={{ label: 'Open SafePay', onPress: open }}
    />
  );
}

/** Only a page on the app's own origin is sure to allow framing. Any other gets a window. */
export function PaymentPage(props: PaymentPageProps) {
  const isOwn = new URL(props.url).origin === window.location.origin;
  return isOwn ? <FramedPage {...props} /> : <PageInWindow {...props} />;
}
