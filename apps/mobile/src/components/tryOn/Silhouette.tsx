import type { GarmentKind } from '@ar-clothing/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Ellipse, G, Path } from 'react-native-svg';
import { colors } from '@/constants/theme';

// A standing figure in a 300 by 400 picture. Each path is its right half, from the centre line.
const HEAD = { cx: 0, cy: 48, rx: 19, ry: 24 };
const BODY =
  'M9 70L10 80C16 87 34 88 41 95C48 102 49 120 53 145C56 165 62 190 66 208C71 216 72 230 66 233' +
  'C60 234 56 222 55 211C50 195 44 172 41 155C39 145 36 134 33 125C32 140 28 152 28 165' +
  'C29 180 36 195 36 215C36 245 31 270 29 290C29 315 25 345 22 368C28 376 31 383 24 384L10 384' +
  'C8 378 10 372 10 366C9 340 8 315 9 290C7 265 4 240 0 220';
const SHOULDERS = 'M-1 94C5 94 10 89 11 80C17 86 35 87 42 94C50 102 51 118 54 134L38 138L34 125';
const CLOTHES: Record<GarmentKind, string> = {
  top: `${SHOULDERS}C32 150 30 168 37 202H-1Z`,
  dress: `${SHOULDERS}C33 142 29 154 29 166C38 200 46 250 50 298Q25 305-1 305Z`,
  trousers: 'M-1 172H30C34 188 38 200 38 216C37 270 31 320 27 364H8C7 310 5 255-1 226Z',
  skirt: 'M-1 172H30C39 205 46 250 50 298Q25 305-1 305Z',
};

const WHOLE_BODY = '-150 0 300 400';
const HEAD_TO_HIPS = '-91.5 10 183 244';

const viewBoxFor = (kind: GarmentKind) => (kind === 'top' ? HEAD_TO_HIPS : WHOLE_BODY);

export function Mirrored({ children }: { children: ReactNode }) {
  return (
    <>
      {children}
      <G transform="scale(-1 1)">{children}</G>
    </>
  );
}

/** The figure in a garment of this kind, for use inside an `Svg`. */
export function DressedFigure({ kind }: { kind: GarmentKind }) {
  return (
    <>
      <G fill={colors.figure}>
        <Ellipse {...HEAD} />
        <Mirrored>
          <Path d={`${BODY}H-1V70Z`} />
        </Mirrored>
      </G>
      <Mirrored>
        <Path d={CLOTHES[kind]} fill={colors.accentBright} />
      </Mirrored>
    </>
  );
}

/** Where to stand in the crop frame. The dark line under the white one keeps it visible on any photo. */
export function BodyGuide({ kind }: { kind: GarmentKind }) {
  const width = kind === 'top' ? 0.9 : 1.4;
  const lines: { stroke: string; strokeOpacity: number; strokeWidth: number }[] = [
    { stroke: colors.heading, strokeOpacity: 0.4, strokeWidth: 2.2 * width },
    { stroke: colors.card, strokeOpacity: 0.95, strokeWidth: width },
  ];
  return (
    <Svg aria-hidden viewBox={viewBoxFor(kind)} style={styles.guide}>
      {lines.map((line) => (
        <G
          key={line.stroke}
          {...line}
          fill="none"
          strokeLinecap="round"
          strokeDasharray={[3 * width, 4 * width]}
        >
          <Ellipse {...HEAD} />
          <Mirrored>
            <Path d={BODY} />
          </Mirrored>
        </G>
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  guide: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' },
});
