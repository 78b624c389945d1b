import type { GarmentKind } from '@ar-clothing/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { Text } from '@/components/ui';
import { colors, radius, space } from '@/constants/theme';
import { FRAMING } from '@/utils/tryOn/wording';
import { DressedFigure, Mirrored } from './Silhouette';

const SUN_RAYS = [0, 45, 90, 135];

function Tip({ words, children }: { words: string; children: ReactNode }) {
  return (
    <View role="listitem" style={styles.tip}>
      <View style={styles.drawing}>
        <Svg aria-hidden viewBox="-50 0 100 100" width="100%" height="100%">
          {children}
        </Svg>
      </View>
      <Text variant="caption" color="body" centered>
        {words}
      </Text>
    </View>
  );
}

export function PoseHints({ kind }: { kind: GarmentKind }) {
  const figure = (
    <G transform={kind === 'top' ? 'translate(0 6) scale(0.39)' : 'translate(0 7) scale(0.21)'}>
      <DressedFigure kind={kind} />
    </G>
  );
  const mark = {
    fill: 'none',
    stroke: colors.outline,
    strokeWidth: 2,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  return (
    <View role="list" aria-label="Tips for a good photo" style={styles.row}>
      <Tip words={FRAMING[kind]}>
        {figure}
        <Mirrored>
          <Path {...mark} d="M25 7H36V18M36 82V93H25" />
        </Mirrored>
      </Tip>
      <Tip words="Face forward, arms a little out">
        {figure}
        <Mirrored>
          <G transform={kind === 'top' ? 'translate(29 68)' : 'translate(19 46)'}>
            <Path {...mark} d="M0 0H12M8-4L12 0L8 4" />
          </G>
        </Mirrored>
      </Tip>
      <Tip words="Good light, fitted clothes">
        {figure}
        <G {...mark} transform="translate(31 20)">
          <Circle r={4.5} />
          {SUN_RAYS.map((degrees) => (
            <Path key={degrees} d="M8.5 0H11M-8.5 0H-11" transform={`rotate(${degrees})`} />
          ))}
        </G>
      </Tip>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  tip: { flex: 1, alignItems: 'center', gap: 6 },
  drawing: {
    width: '100%',
    maxWidth: 140,
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radius.photo,
    backgroundColor: colors.track,
  },
});
