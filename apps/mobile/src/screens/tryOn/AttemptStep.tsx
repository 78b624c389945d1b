import { useRef } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { EndingCard } from '@/components/tryOn/EndingCard';
import { GarmentStrip } from '@/components/tryOn/GarmentStrip';
import { ResultNotes } from '@/components/tryOn/ResultNotes';
import { Stage } from '@/components/tryOn/Stage';
import { TryOnPicture } from '@/components/tryOn/TryOnPicture';
import { WaitOverlay } from '@/components/tryOn/WaitOverlay';
import { IconButton, Screen, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useOnline } from '@/hooks/device/use-online';
import { useAttempt } from '@/hooks/tryOn/use-attempt';
import type { Fitting } from '@/hooks/tryOn/use-fitting';
import type { useGarmentStrip } from '@/hooks/tryOn/use-garment-strip';
import { toast } from '@/utils/toast';
import { type Attempt, isPhotoUnusable } from '@/utils/tryOn/attempt';
import { cutsOf, limbsShownBy, namesOf, productsOf } from '@/utils/tryOn/looks';
import { PREVIEW_NOTE, TITLE } from '@/utils/tryOn/wording';
import { EndingActions } from './EndingActions';
import { MyTryOnsButton } from './MyTryOnsButton';
import { PieceList } from './PieceList';
import { ResultActions } from './ResultActions';

type Props = {
  attempt: Attempt;
  fitting: Fitting;
  strip: ReturnType<typeof useGarmentStrip>;
  onCompare: () => void;
  onNewPhoto: () => void;
  /** Missing when the uncropped photo is no longer at hand. */
  onRecrop: (() => void) | undefined;
};

/** On a small screen the result pushes the strip down, while an ending's words must stay in view. */
const MIN_HEIGHT = { result: 320, ending: 160 };

export function AttemptStep({ attempt, fitting, strip, onCompare, ...photoActions }: Props) {
  const isOnline = useOnline();
  const { progress, photo, sent, isUnanswered, retry, isRetrying, recheck } = useAttempt(attempt);
  const { pieces, kept, lastResult, results } = fitting;
  const cuts = cutsOf(productsOf(pieces));
  const kind = cuts.at(0)?.kind ?? 'top';
  const halt = progress.phase === 'ended' ? progress : undefined;
  const result = progress.phase === 'done' ? progress.result : undefined;
  const waiting =
    progress.phase === 'ended' || progress.phase === 'done' ? undefined : progress.phase;
  // The last result's notes hold their room while the next is drawn, so that nothing jumps.
  const noted = result ?? lastResult;
  const scroller = useRef<ScrollView>(null);

  function compare() {
    if (results.some(({ id }) => id !== result?.id)) onCompare();
    else toast.info('Try another garment on this photo, then compare the two.');
  }

  return (
    <Screen
      title={TITLE}
      headerRight={
        <>
          {!waiting && (
            <IconButton
              icon="camera-outline"
              label="Use another photo"
              onPress={photoActions.onNewPhoto}
            />
          )}
          <MyTryOnsButton />
        </>
      }
      footer={
        halt ? (
          <EndingActions
            ending={halt.ending}
            fitting={fitting}
            retry={{ busy: isRetrying, onPress: retry }}
            {...photoActions}
          />
        ) : (
          <ResultActions resultKey={result?.resultKey} pieces={pieces} onCompare={compare} />
        )
      }
      scrollRef={scroller}
    >
      <Stage minHeight={halt ? MIN_HEIGHT.ending : MIN_HEIGHT.result}>
        {(frame) => (
          <TryOnPicture
            frame={frame}
            photo={photo}
            resultKey={result?.resultKey}
            name={namesOf(pieces)}
            isRough={!!result?.advice.length}
            kind={kind}
            onLoadError={recheck}
          >
            {waiting && (
              <WaitOverlay
                phase={waiting}
                sent={sent}
                isUnanswered={isUnanswered}
                frameHeight={frame.height}
                onCancel={fitting.cancel}
              />
            )}
          </TryOnPicture>
        )}
      </Stage>
      <View style={styles.below}>
        {halt ? (
          <EndingCard halt={halt} kind={kind} />
        ) : (
          <>
            <Text variant="caption" color="muted" centered>
              {PREVIEW_NOTE}
            </Text>
            {noted && (
              <View aria-hidden={!result} style={[styles.notes, !result && styles.unseen]}>
                <ResultNotes
                  result={noted}
                  limbs={limbsShownBy(cuts)}
                  onBare={cuts.length === pieces.length ? fitting.setBare : undefined}
                  {...photoActions}
                />
              </View>
            )}
            <PieceList pieces={pieces} keptId={kept?.id} onKeep={fitting.keep} />
          </>
        )}
        {!(halt && isPhotoUnusable(halt)) && (
          <GarmentStrip
            {...strip}
            wear={(garment) => {
              scroller.current?.scrollTo({ y: 0 });
              strip.wear(garment);
            }}
            disabled={waiting !== undefined || !isOnline}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  below: { gap: space.xs, marginVertical: -space.sm },
  notes: { gap: space.xs },
  unseen: { opacity: 0, pointerEvents: 'none' },
});
