import { useState } from 'react';
import { BareQuestion } from '@/components/tryOn/BareQuestion';
import { BlankState, Screen, Unloaded } from '@/components/ui';
import { useProduct } from '@/hooks/catalog/use-catalog';
import { useFitting } from '@/hooks/tryOn/use-fitting';
import { useGarmentStrip } from '@/hooks/tryOn/use-garment-strip';
import { useDraft } from '@/hooks/tryOn/use-portrait';
import { useTryOnVisit } from '@/hooks/tryOn/use-try-on-visit';
import type { ScreenProps } from '@/navigation/routes';
import { hasCode } from '@/utils/errors';
import type { Attempt } from '@/utils/tryOn/attempt';
import { isResult } from '@/utils/tryOn/looks';
import { TITLE } from '@/utils/tryOn/wording';
import { AttemptStep } from './AttemptStep';
import { CameraStep, USUAL_SET_UP } from './CameraStep';
import { ChooseStep } from './ChooseStep';
import { CompareStep } from './CompareStep';
import { CropStep } from './CropStep';

/** One screen with steps: choose or take a photo, frame it, see the result, compare. */
export function PhotoTryOnScreen({ navigation, route }: ScreenProps<'PhotoTryOn'>) {
  const { productId, picture } = route.params;
  const query = useProduct(productId);
  const fitting = useFitting(productId, (other) => navigation.setParams({ productId: other }));
  const strip = useGarmentStrip(fitting);
  const photo = useDraft(picture);
  const whilePicking = useTryOnVisit(productId);
  const [detour, setDetour] = useState<'camera' | 'compare'>();
  const [cameraSetUp, setCameraSetUp] = useState(USUAL_SET_UP);
  const endDetour = () => setDetour(undefined);

  function lookStep(attempt: Attempt) {
    const { job } = attempt;
    const { results, lastResult } = fitting;
    const others = [...new Set([lastResult ?? [], results].flat())].filter(
      ({ id }) => id !== job?.id,
    );
    if (detour === 'compare' && isResult(job) && others.length > 0) {
      return (
        <CompareStep
          left={job}
          others={others}
          onChoose={(chosen) => {
            if (chosen !== job) fitting.showResult(chosen);
            endDetour();
          }}
          onBack={endDetour}
        />
      );
    }
    return (
      <AttemptStep
        attempt={attempt}
        fitting={fitting}
        strip={strip}
        onCompare={() => setDetour('compare')}
        onRecrop={photo.draft && fitting.startOver}
        onNewPhoto={() => {
          endDetour();
          photo.discard();
          fitting.startOver();
        }}
      />
    );
  }

  function photoStep() {
    const { product } = fitting.pieces[0];
    if (!product?.tryOn || product.tryOnImageUrl === null) {
      return (
        <Screen title={TITLE}>
          {product || hasCode(query.error, 'not_found') ? (
            <BlankState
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
    const { draft, isOpening, problem } = photo;
    const { kind } = product.tryOn;
    if (draft) {
      return (
        <CropStep
          draft={draft}
          kind={kind}
          onChange={photo.setCrop}
          onBack={photo.discard}
          onCropped={(uri) => fitting.start(product, { uri })}
        />
      );
    }
    return detour === 'camera' ? (
      <CameraStep
        kind={kind}
        setUp={cameraSetUp}
        isOpening={isOpening}
        problem={problem}
        onSetUp={setCameraSetUp}
        onTaken={photo.openTaken}
        onBack={endDetour}
      />
    ) : (
      <ChooseStep
        productName={product.name}
        garment={product.tryOn}
        isOpening={isOpening}
        problem={problem}
        whilePicking={whilePicking}
        onPicked={photo.openPicked}
        onCamera={() => setDetour('camera')}
        onReuse={(key) => fitting.start(product, { key })}
      />
    );
  }

  return (
    <>
      {fitting.attempt ? lookStep(fitting.attempt) : photoStep()}
      {fitting.question && <BareQuestion {...fitting.question} />}
    </>
  );
}
