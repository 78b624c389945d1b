import type { GarmentRemedy } from '@ar-clothing/contract';
import { useState } from 'react';
import { ActivityIndicator, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { Button, Header, IconButton, Screen, Text, Touchable } from '@/components/ui';
import { SecondTapShield } from '@/components/ui/secondTap';
import { colors, radius, size, space } from '@/constants/theme';
import type { TryOnImage } from '@/hooks/listing/use-try-on-image';
import { describeCut } from '@/utils/listing/cut';
import { CutChoices } from '../CutChoices';
import { FigurePreview } from '../FigurePreview';
import { SteadyPicture } from '../SteadyPicture';
import { VerdictNotice } from '../VerdictNotice';
import { CutoutBench } from './CutoutBench';
import { type Tool, ToolTabs } from './ToolTabs';

const TITLE = 'Check the cut-out';

const FIRST_TOOL: Record<GarmentRemedy, Tool> = {
  kind: 'choices',
  sleeve: 'choices',
  length: 'choices',
  cutout: 'erase',
  picture: 'erase',
};

/** The picture as it was uploaded, until there is a cut-out of it. */
function Untraced({ image: { imageKey, isUpdating } }: { image: TryOnImage }) {
  return (
    <View style={[styles.fill, styles.untraced]}>
      {imageKey && <SteadyPicture mediaKey={imageKey} label="Your try-on image" />}
      {isUpdating && (
        <View role="status" style={styles.reading}>
          <ActivityIndicator aria-hidden color={colors.accentBright} />
          <Text variant="label">Finding the garment…</Text>
        </View>
      )}
    </View>
  );
}

function Choices({ image }: { image: TryOnImage }) {
  return (
    <>
      <View style={styles.above}>
        {image.verdict.state === 'unusable' && image.imageKey ? (
          <SteadyPicture mediaKey={image.imageKey} label="Your try-on image" />
        ) : (
          <FigurePreview image={image} label="Preview on a drawn figure" style={styles.fill} />
        )}
      </View>
      <ScrollView style={styles.choices} contentContainerStyle={styles.padded}>
        <CutChoices cut={image.cut} verdict={image.verdict} onChange={image.choose} />
      </ScrollView>
    </>
  );
}

function Preview({ image }: { image: TryOnImage }) {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.column}>
      <FigurePreview image={image} label="Preview on a drawn figure" style={styles.wide} />
    </ScrollView>
  );
}

function Step({ image }: { image: TryOnImage }) {
  const { verdict, traced, current } = image;
  // Once the retailer has begun, a new verdict no longer changes the tool under their finger.
  const [chosenTool, setTool] = useState<Tool>();
  const [firstTool, setFirstTool] = useState<Tool>();
  if (!firstTool && image.finished) setFirstTool(FIRST_TOOL[verdict.remedy ?? 'cutout']);
  const tool = chosenTool ?? firstTool ?? 'erase';
  const needsNewPicture =
    verdict.state === 'unusable' && verdict.remedy === 'picture' && !(traced && image.canUndo);

  const footer = needsNewPicture ? (
    <Button label="Remove this image" onPress={image.remove} />
  ) : (
    <View style={styles.footer}>
      <Touchable
        aria-label="Show the preview"
        disabled={!traced}
        onPress={() => setTool('preview')}
      >
        <FigurePreview image={image} label="" style={styles.thumbnail} />
      </Touchable>
      <View style={[styles.fill, styles.decision]}>
        <Text variant="caption" color="body" numberOfLines={1}>
          {traced ? describeCut(image.cut) : ' '}
        </Text>
        <Button label="Looks right" disabled={!current?.previewKey} onPress={image.confirm} />
      </View>
    </View>
  );

  return (
    <Screen scroll={false} footer={footer}>
      <Header
        title={TITLE}
        onBack={image.leave}
        right={
          <IconButton
            repeatable
            icon="arrow-undo-outline"
            label="Undo"
            disabled={!image.canUndo}
            onPress={image.undo}
          />
        }
      />
      {verdict.message && (
        <View style={[styles.column, styles.notice]}>
          <VerdictNotice image={image} />
        </View>
      )}
      {traced?.tracing ? (
        <>
          {tool === 'preview' ? (
            <Preview image={image} />
          ) : tool === 'choices' ? (
            <Choices image={image} />
          ) : (
            <CutoutBench
              tool={tool}
              review={traced}
              tracing={traced.tracing}
              corrections={image.corrections}
              onCorrect={(corrections) => {
                setTool(tool);
                image.correct(corrections);
              }}
            />
          )}
          <ToolTabs tool={tool} onChange={setTool} />
        </>
      ) : (
        <Untraced image={image} />
      )}
    </Screen>
  );
}

/** Covers the editor. Changes go straight into its form, so leaving loses none. */
export function CutoutStep({ image }: { image: TryOnImage }) {
  return (
    <Modal
      // iOS shows no modal over an open sheet, so asking again has to start afresh.
      key={image.visits}
      aria-label={TITLE}
      visible={image.isChecking}
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={image.leave}
    >
      <Step image={image} />
      <SecondTapShield />
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: size.maxContent, alignSelf: 'center' },
  notice: { paddingHorizontal: space.sm, paddingBottom: space.sm },
  untraced: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.track },
  reading: {
    flexDirection: 'row',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  above: { flex: 1, alignItems: 'center' },
  choices: { flexGrow: 0 },
  padded: { paddingHorizontal: space.lg, paddingVertical: space.sm, gap: space.xs },
  wide: { width: '100%', borderRadius: 0 },
  footer: { flexDirection: 'row', alignItems: 'flex-end', gap: space.md },
  thumbnail: { width: 52, borderRadius: radius.sm },
  decision: { gap: 2 },
});
