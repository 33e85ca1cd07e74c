import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useColors } from '../../shared/theme';

const PEOPLE = [
  { y: 28, series: 1 },
  { y: 76, series: 0 },
  { y: 124, series: 2 },
];

const BARS = [
  { y: 56, width: 24, series: 1 },
  { y: 76, width: 42, series: 0 },
  { y: 96, width: 14, series: 2 },
];

/** What the app does: a receipt is split among three people, and one share flows on into a budget. */
export function WelcomePicture(): ReactElement {
  const colors = useColors();
  return (
    <Svg width="100%" height={152} viewBox="0 0 340 152" aria-hidden>
      <Circle cx={62} cy={76} r={60} fill={colors.primaryContainer} />
      <Circle cx={278} cy={76} r={60} fill={colors.positiveContainer} />
      <G fill="none" stroke={colors.secondary} strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round">
        <Path
          d="M100 76 h52 M108 76 c26 0 14 -48 44 -48 M108 76 c26 0 14 48 44 48"
          strokeDasharray={[0.1, 7]}
        />
        <Path d="M198 76 h26 m-6 -6 l6 6 -6 6" stroke={colors.primary} strokeWidth={3} />

        <G transform="rotate(-6 62 76)">
          <Path
            d="M28 34 q0 -6 6 -6 h56 q6 0 6 6 v92 l-8.5 -6 -8.5 6 -8.5 -6 -8.5 6 -8.5 -6 -8.5 6 -8.5 -6 -8.5 6 Z"
            fill={colors.surface}
          />
          <Path d="M41 47 h22 M77 47 h6 M41 60 h14 M77 60 h6 M41 73 h26 M77 73 h6" />
          <Path d="M41 87 h42" stroke={colors.outlineVariant} />
          <Path d="M64 102 h18" stroke={colors.primary} strokeWidth={6} />
        </G>

        <G transform="rotate(5 278 76)">
          <Rect x={234} y={34} width={88} height={84} rx={12} fill={colors.surface} />
          {BARS.map(({ y, width, series }) => (
            <G key={y} strokeWidth={9}>
              <Path d={`M250 ${y} h56`} stroke={colors.surfaceVariant} />
              <Path d={`M250 ${y} h${width}`} stroke={colors.series[series]} />
            </G>
          ))}
        </G>
      </G>
      {PEOPLE.map(({ y, series }) => (
        <G key={y} transform={`translate(172 ${y})`} fill={colors.onSeries}>
          <Circle r={19} fill={colors.series[series]} />
          <Circle cy={-5} r={5} />
          <Path d="M-9 10 a9 8 0 0 1 18 0 Z" />
        </G>
      ))}
    </Svg>
  );
}
