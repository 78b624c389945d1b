import { formatMoney, type Product } from '@ar-clothing/contract';
import { useRef } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { ActionRow } from '@/components/tryOn/ActionRow';
import { EndingCard } from '@/components/tryOn/EndingCard';
import { GarmentSwitcher } from '@/components/tryOn/GarmentSwitcher';
import { ResultActions } from '@/components/tryOn/ResultActions';
import { Stage } from '@/components/tryOn/Stage';
import { TryOnPicture } from '@/components/tryOn/TryOnPicture';
import { WaitOverlay } from '@/components/tryOn/WaitOverlay';
import { Button, IconButton, Screen, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useOnline } from '@/hooks/device/use-online';
import { useAttempt } from '@/hooks/tryOn/use-try-on';
import { useAppNavigation } from '@/navigation/routes';
import { type Attempt, type Ending, isRetriable } from '@/utils/tryOn/attempt';
import { TITLE } from '@/utils/tryOn/wording';

type Props = {
  attempt: Attempt;
  /** Missing once it has left the shop. */
  product: Product | undefined;
  others: { garments: { product: Product }[]; loadMore: () => void };
  onWear: (productId: string) => void;
  onCancel: () => void;
  onNewPhoto: () => void;
  /** Missing when the uncropped photo is no longer at hand. */
  onRecrop: (() => void) | undefined;
};

/** On a small screen the result pushes the strip down, while an ending's words must stay in view. */
const MIN_HEIGHT = { result: 360, ending: 160 };

const PHOTO_AT_FAULT: Ending[] = ['no_person', 'body_not_visible', 'photo_refused', 'photo_gone'];
const GARMENT_AT_FAULT: Ending[] = ['garment_unusable', 'product_gone'];

export function AttemptStep({
  attempt,
  product,
  others,
  onWear,
  onCancel,
  onNewPhoto,
  onRecrop,
}: Props) {
  const navigation = useAppNavigation();
  const isOnline = useOnline();
  const { progress, photo, sent, isUnanswered, retry, isRetrying } = useAttempt(attempt);
  const kind = product?.tryOn?.kind ?? 'top';
  const productName = product?.name ?? attempt.job?.productName ?? 'this garment';
  const ending = progress.phase === 'ended' ? progress.ending : undefined;
  const resultKey = progress.phase === 'done' ? progress.resultKey : undefined;
  const waiting =
    progress.phase === 'ended' || progress.phase === 'done' ? undefined : progress.phase;

  const scroller = useRef<ScrollView>(null);
  function wear(other: { product: Product }) {
    scroller.current?.scrollTo({ y: 0 });
    onWear(other.product.id);
  }

  function actions() {
    if (resultKey) return <ResultActions resultKey={resultKey} product={product} />;
    if (!ending) return <Button variant="outline" label="Cancel" onPress={onCancel} />;
    if (isRetriable(ending))
      return <Button icon="refresh" label="Retry" busy={isRetrying} onPress={retry} />;
    if (ending === 'daily_limit') {
      return <Button label="See my try-ons" onPress={() => navigation.popTo('MyTryOns')} />;
    }
    if (GARMENT_AT_FAULT.includes(ending)) {
      return (
        <Button
          variant="outline"
          label="Back to the shop"
          onPress={() => navigation.popTo('Tabs', { screen: 'Shop' })}
        />
      );
    }
    return (
      <ActionRow
        actions={[
          onRecrop && { variant: 'outline', label: 'Adjust crop', onPress: onRecrop },
          { label: 'Another photo', onPress: onNewPhoto },
        ]}
      />
    );
  }

  const offersNewPhoto =
    !waiting && !(ending && [...PHOTO_AT_FAULT, 'daily_limit'].includes(ending));
  return (
    <Screen
      title={TITLE}
      headerRight={
        offersNewPhoto && (
          <IconButton
            icon="camera-reverse-outline"
            label="Use another photo"
            onPress={onNewPhoto}
          />
        )
      }
      footer={actions()}
      scrollRef={scroller}
    >
      <Stage minHeight={ending ? MIN_HEIGHT.ending : MIN_HEIGHT.result}>
        {(frame) => (
          <TryOnPicture
            key={attempt.idempotencyKey}
            frame={frame}
            photo={photo}
            resultKey={resultKey}
            productName={productName}
            kind={kind}
          >
            {waiting && (
              <WaitOverlay
                phase={waiting}
                sent={sent}
                isUnanswered={isUnanswered}
                frameHeight={frame.height}
              />
            )}
          </TryOnPicture>
        )}
      </Stage>
      {progress.phase === 'ended' ? (
        <EndingCard halt={progress} kind={kind} />
      ) : (
        <View>
          <View style={styles.summary}>
            <Text
              role="heading"
              variant="heading"
              color="heading"
              numberOfLines={2}
              style={styles.name}
            >
              {productName}
            </Text>
            {product && (
              <Text variant="heading" color="accent">
                {formatMoney(product.priceMinor, product.currency)}
              </Text>
            )}
          </View>
          <Text variant="caption" color="muted">
            A preview of colour and style, not of size.
          </Text>
        </View>
      )}
      {(!ending || GARMENT_AT_FAULT.includes(ending)) &&
        others.garments.some((other) => other.product.id !== attempt.productId) && (
          <View style={styles.strip}>
            <Text role="heading" variant="strong">
              Try more on this photo
            </Text>
            <GarmentSwitcher
              {...others}
              worn={product && { product }}
              wear={wear}
              disabled={waiting !== undefined || !isOnline}
            />
          </View>
        )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  name: { flexShrink: 1 },
  strip: { gap: space.sm },
});
