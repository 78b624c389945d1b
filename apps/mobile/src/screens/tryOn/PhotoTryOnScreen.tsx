import { EmptyState, Screen, Unloaded } from '@/components/ui';
import { useProduct } from '@/hooks/catalog/use-catalog';
import { useDraft } from '@/hooks/tryOn/use-portrait';
import { useOtherGarments, useTryOn } from '@/hooks/tryOn/use-try-on';
import { useTryOnVisit } from '@/hooks/tryOn/use-try-on-visit';
import type { ScreenProps } from '@/navigation/routes';
import { hasCode } from '@/utils/errors';
import { TITLE } from '@/utils/tryOn/wording';
import { AttemptStep } from './AttemptStep';
import { ChooseStep } from './ChooseStep';
import { CropStep } from './CropStep';

export function PhotoTryOnScreen({ navigation, route }: ScreenProps<'PhotoTryOn'>) {
  const { productId, picture } = route.params;
  const query = useProduct(productId);
  const isWithdrawn = hasCode(query.error, 'not_found');
  const product = isWithdrawn ? undefined : query.data;
  const others = useOtherGarments(productId, product);
  const tryOn = useTryOn(productId, (other) => navigation.setParams({ productId: other }));
  const photo = useDraft(picture);
  const whilePicking = useTryOnVisit(productId);

  if (tryOn.attempt) {
    return (
      <AttemptStep
        attempt={tryOn.attempt}
        product={product}
        others={others}
        onWear={tryOn.wear}
        onCancel={tryOn.cancel}
        onRecrop={photo.draft && tryOn.startOver}
        onNewPhoto={() => {
          photo.discard();
          tryOn.startOver();
        }}
      />
    );
  }

  if (!product?.tryOn || product.tryOnImageUrl === null) {
    return (
      <Screen title={TITLE}>
        {product || isWithdrawn ? (
          <EmptyState
            icon="shirt-outline"
            title="This can't be tried on"
            message="The product has left the shop, or no longer offers try-on."
            action={{ label: 'Go back', onPress: () => navigation.goBack() }}
          />
        ) : (
          <Unloaded query={query} />
        )}
      </Screen>
    );
  }

  return photo.draft ? (
    <CropStep
      draft={photo.draft}
      kind={product.tryOn.kind}
      onChange={photo.setCrop}
      onBack={photo.discard}
      onCropped={(uri) => tryOn.start({ uri })}
    />
  ) : (
    <ChooseStep
      productName={product.name}
      garment={product.tryOn}
      isOpening={photo.isOpening}
      problem={photo.problem}
      whilePicking={whilePicking}
      onPicked={photo.open}
      onReuse={(key) => tryOn.start({ key })}
    />
  );
}
