import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { useColors, type Colors } from '../theme';

/** Our mark: a copper coin struck with an equals sign. */
function Penny({ x, y, size, colors }: { x: number; y: number; size: number; colors: Colors }): ReactElement {
  return (
    <G
      transform={`translate(${x} ${y}) scale(${size / 50}) rotate(-12)`}
      stroke={colors.onPrimary}
      strokeLinecap="round"
    >
      <Circle r={50} fill={colors.primary} stroke="none" />
      <Circle r={40} fill="none" strokeWidth={3} strokeDasharray={[0.1, 6.88]} />
      <Path d="M-18 -10 h36 M-18 10 h36" strokeWidth={10} />
    </G>
  );
}

const SCENES = {
  people: (colors: Colors) => (
    <>
      <Path d="M34 112 a24 24 0 0 1 48 0 Z M118 112 a24 24 0 0 1 48 0 Z" />
      <Circle cx={58} cy={68} r={13} />
      <Circle cx={142} cy={68} r={13} />
      <Penny x={100} y={50} size={24} colors={colors} />
    </>
  ),
  receipt: (colors: Colors) => (
    <>
      <Path d="M64 22 h64 v92 l-8 -6 -8 6 -8 -6 -8 6 -8 -6 -8 6 -8 -6 -8 6 Z" />
      <Path d="M77 42 h38 M77 56 h26 M77 70 h32" />
      <Penny x={134} y={90} size={23} colors={colors} />
    </>
  ),
  even: (colors: Colors) => (
    <>
      <Path d="M100 82 l17 30 h-34 Z" />
      <Rect x={36} y={74} width={128} height={8} rx={4} />
      <Penny x={60} y={52} size={20} colors={colors} />
      <Penny x={140} y={52} size={20} colors={colors} />
    </>
  ),
  chart: (colors: Colors) => (
    <>
      <Rect x={54} y={78} width={24} height={34} rx={5} />
      <Rect x={88} y={58} width={24} height={54} rx={5} />
      <Rect x={122} y={32} width={24} height={80} rx={5} />
      <Penny x={64} y={48} size={19} colors={colors} />
    </>
  ),
  jar: (colors: Colors) => (
    <>
      <Path d="M80 48 q-14 8 -14 24 v28 q0 14 14 14 h40 q14 0 14 -14 v-28 q0 -16 -14 -24 Z" />
      <Rect x={75} y={35} width={50} height={13} rx={5} />
      <Penny x={100} y={84} size={21} colors={colors} />
    </>
  ),
  calendar: (colors: Colors) => (
    <>
      <Rect x={56} y={32} width={84} height={78} rx={10} />
      <Path d="M56 54 h84 M78 24 v16 M118 24 v16 M72 72 h6 M94 72 h6 M72 90 h6 M94 90 h6" />
      <Penny x={138} y={94} size={22} colors={colors} />
    </>
  ),
  talk: (colors: Colors) => (
    <>
      <Path d="M58 30 h70 q12 0 12 12 v36 q0 12 -12 12 h-44 l-20 18 v-18 h-6 q-12 0 -12 -12 v-36 q0 -12 12 -12 Z" />
      <Path d="M64 52 h56 M64 68 h36" />
      <Penny x={142} y={92} size={22} colors={colors} />
    </>
  ),
  search: (colors: Colors) => (
    <>
      <Path d="M118 88 l24 24" strokeWidth={8} />
      <Circle cx={92} cy={62} r={36} />
      <Penny x={92} y={62} size={20} colors={colors} />
    </>
  ),
};

export type Scene = keyof typeof SCENES;

export function Drawing({ scene }: { scene: Scene }): ReactElement {
  const colors = useColors();
  return (
    <Svg width={200} height={136} viewBox="0 0 200 136" aria-hidden>
      <Ellipse cx={100} cy={70} rx={88} ry={62} fill={colors.surfaceVariant} />
      <G
        fill={colors.surface}
        stroke={colors.secondary}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {SCENES[scene](colors)}
      </G>
    </Svg>
  );
}

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 104 104" aria-hidden>
      <Penny x={52} y={52} size={50} colors={useColors()} />
    </Svg>
  );
}
