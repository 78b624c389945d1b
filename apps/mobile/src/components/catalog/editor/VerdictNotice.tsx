import { Button, Notice } from '@/components/ui';
import type { TryOnImage } from '@/hooks/listing/use-try-on-image';

export function VerdictNotice({ image: { verdict, retry } }: { image: TryOnImage }) {
  return (
    <Notice tone={verdict.state === 'unusable' ? 'danger' : 'warning'} message={verdict.message}>
      {verdict.state === 'unanswered' && (
        <Button variant="outline" label="Check again" onPress={retry} />
      )}
    </Notice>
  );
}
