import type { ComponentProps } from 'react';
import { ActionRow } from '@/components/tryOn/ActionRow';
import type { Fitting } from '@/hooks/tryOn/use-fitting';
import { useAppNavigation } from '@/navigation/routes';
import { type Ending, isRetriable } from '@/utils/tryOn/attempt';

type Props = {
  ending: Ending;
  fitting: Fitting;
  retry: { busy: boolean; onPress: () => void };
  onNewPhoto: () => void;
  onRecrop: (() => void) | undefined;
};

type Actions = ComponentProps<typeof ActionRow>['actions'];

/** The ways on from an ending. The last is the main one. */
export function EndingActions({ ending, fitting, retry, onNewPhoto, onRecrop }: Props) {
  const navigation = useAppNavigation();
  const { lastResult, pieces } = fitting;
  const { product } = pieces[0];
  const back = lastResult && {
    label: 'Last result',
    icon: 'arrow-undo-outline' as const,
    onPress: () => fitting.showResult(lastResult),
  };
  const newPhoto = { label: 'Another photo', onPress: onNewPhoto };

  function choices(): Actions {
    if (isRetriable(ending)) return [back, { ...retry, icon: 'refresh', label: 'Retry' }];
    switch (ending) {
      case 'daily_limit':
        return [
          {
            label: 'See my try-ons',
            onPress: () => navigation.navigate('MyTryOns', undefined, { pop: true }),
          },
          back,
        ];
      case 'kept_gone':
        return [
          back,
          product && { label: 'Try it alone', onPress: () => fitting.wearAlone(product) },
        ];
      case 'garment_unusable':
      case 'product_gone':
        return [
          back ?? {
            label: 'Back to the shop',
            onPress: () => navigation.popTo('Tabs', { screen: 'Shop' }),
          },
        ];
      default:
        return back
          ? [newPhoto, back]
          : [onRecrop && { label: 'Adjust crop', onPress: onRecrop }, newPhoto];
    }
  }

  const actions = choices().filter((action) => action !== undefined);
  return (
    <ActionRow
      actions={actions.map((action) => ({
        ...action,
        variant: action === actions.at(-1) ? 'filled' : 'outline',
      }))}
    />
  );
}
