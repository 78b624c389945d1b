import type { CutoutEdit, GarmentPoints, ImageSpot } from '@ar-clothing/contract';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { colors } from '@/constants/theme';
import { type CutoutTools, NIB_RADIUS, type StageTool } from './use-cutout-tools';
import { cornersOf, seamsOf } from '@/utils/listing/corrections';
import { WHOLE_IMAGE } from '@/utils/listing/viewport';

type Props = {
  tool: StageTool;
  tools: CutoutTools;
  found: GarmentPoints;
  /** Edits that the engine has yet to answer. */
  fresh: CutoutEdit[];
  ground: string;
  hasCursor: boolean;
};

/** A white line with a dark edge shows on any cloth. */
function Outline({ d }: { d: string }) {
  return (
    <G fill="none" strokeLinejoin="round">
      <Path d={d} stroke={colors.scrim} strokeWidth={3.5} />
      <Path d={d} stroke={colors.card} strokeWidth={1.5} />
    </G>
  );
}

const ring = (x: number, y: number, radius: number) =>
  `M${x - radius},${y} a${radius},${radius} 0 1 0 ${2 * radius},0 a${radius},${radius} 0 1 0 ${-2 * radius},0`;

/** All that is drawn over the photo, at the screen's own scale. */
export function CutoutMarks({ tool, tools, found, fresh, ground, hasCursor }: Props) {
  const { viewport, shown, handles, index, cursor, nib } = tools;
  const { toStage, stage, image, scale } = viewport;
  const through = (spots: ImageSpot[]) =>
    `M${spots
      .map(toStage)
      .map(({ x, y }) => `${x},${y}`)
      .join(' L')}`;
  const cropped = `${through(cornersOf(shown.crop ?? WHOLE_IMAGE))} Z`;
  const named = Object.keys(found) as (keyof GarmentPoints)[];
  const points = Object.fromEntries(
    named.map((name) => [name, shown.points?.[name] ?? found[name]]),
  );
  const aim = toStage(cursor);

  return (
    <Svg aria-hidden width={stage.width} height={stage.height} style={StyleSheet.absoluteFill}>
      {fresh.map((edit, order) =>
        edit.tool === 'tap' ? (
          <Outline key={order} d={ring(toStage(edit.at).x, toStage(edit.at).y, NIB_RADIUS.part)} />
        ) : (
          <Path
            key={order}
            d={through([edit.path[0], ...edit.path])}
            fill="none"
            stroke={edit.keep ? colors.card : ground}
            strokeOpacity={edit.keep ? 0.6 : 0.9}
            strokeWidth={2 * edit.radius * Math.max(image.width, image.height) * scale}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ),
      )}
      <Path
        d={`M0,0 H${stage.width} V${stage.height} H0 Z ${cropped}`}
        fillRule="evenodd"
        fill={colors.text}
        fillOpacity={tool === 'crop' ? 0.7 : 1}
      />
      {tool === 'crop' && <Outline d={cropped} />}
      {tool === 'points' && <Outline d={seamsOf(points).map(through).join(' ')} />}
      {handles.map(({ label, at }, order) => (
        <Circle
          key={label}
          cx={toStage(at).x}
          cy={toStage(at).y}
          r={order === index ? 9 : 6}
          fill={order === index ? colors.accent : colors.card}
          stroke={order === index ? colors.card : colors.outline}
          strokeWidth={2}
        />
      ))}
      {hasCursor && (
        <Outline d={`${ring(aim.x, aim.y, NIB_RADIUS[nib])} M${aim.x - 4},${aim.y} h8 m-4,-4 v8`} />
      )}
    </Svg>
  );
}
