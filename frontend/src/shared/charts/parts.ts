import type { ReactNode } from 'react';

export interface ChartPart {
  key: string;
  label: string;
  value: number;
  /** The value as people read it, such as "€12.50". */
  valueText: string;
  color: string;
  onPress?(): void;
}

/** Each bar stands over its label and value. A negative one hangs down, and many scroll sideways. */
export interface BarChartProps {
  /** What the chart shows, for a screen reader. */
  label: string;
  parts: readonly ChartPart[];
}

/** Drawn for a card. Only parts above zero get a slice. List the parts beside it, which names the colours. */
export interface PieChartProps extends BarChartProps {
  /** Shown in the middle of the ring. */
  children?: ReactNode;
}
