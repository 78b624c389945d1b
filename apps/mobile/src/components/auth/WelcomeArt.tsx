import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colors } from '@/constants/theme';

const HOOK = 'M0 22v-7c0-4 7-4 7-10a7 7 0 0 0-14 0';
const HANGER = 'M0 22-30 36M0 22 30 36';
const TEE = 'M-11 27q11 12 22 0l22 8 17 24-15 10-7-9v58q-28 5-56 0V60l-7 9-15-10 17-24z';
const DRESS =
  'M-19 29l7-3q12 20 24 0l7 3q0 16 5 24l-7 25q19 34 28 76q-45 14-90 0q9-42 28-76l-7-25q5-8 5-24z';
const SHIRT =
  'M-11 27h22l22 8q8 4 10 14l8 62-13 2-9-52v62q-29 9-58 0V61l-9 52-13-2 8-62q2-10 10-14z';
const stroke = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

function Hanger() {
  return <Path d={HOOK + HANGER} stroke={colors.outline} strokeWidth={2} {...stroke} />;
}

/** Three garments on a rail. */
export function WelcomeArt() {
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 360 180">
      <Circle cx={180} cy={96} r={82} fill={colors.accentSoft} />
      <Rect x={14} y={11} width={332} height={3} rx={1.5} fill={colors.outline} />
      <G transform="translate(72 12)">
        <Hanger />
        <Path d={TEE} fill={colors.card} />
        <Path
          d="M-27 66h54M-27 78h54M-27 90h54M-27 102h54"
          stroke={colors.outline}
          strokeWidth={4}
        />
        <Path d="M-11 27q11 12 22 0" stroke={colors.outline} strokeWidth={3} {...stroke} />
      </G>
      <G transform="translate(288 12)">
        <Hanger />
        <Path d={SHIRT} fill={colors.outline} />
        <Path d="M-11 27-14 42-2 37 0 34 2 37 14 42 11 27 0 34z" fill={colors.card} />
        {[50, 66, 82, 98, 114].map((y) => (
          <Circle key={y} cy={y} r={1.6} fill={colors.card} />
        ))}
      </G>
      <G transform="translate(180 12)">
        <Hanger />
        <Path d={DRESS} fill={colors.accent} />
        <Rect x={-18} y={74} width={36} height={7} rx={2} fill={colors.money} />
        <Path
          d="M-9 88q-9 32-13 66M0 88v68M9 88q9 32 13 66"
          stroke={colors.accentDeep}
          strokeWidth={1.5}
          {...stroke}
        />
      </G>
    </Svg>
  );
}
