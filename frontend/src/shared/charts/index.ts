import { lazy } from '../ui';
import type { BarChartProps, PieChartProps } from './parts';

// Both charts come through one import, or the bundler would load their library before the first screen.
const load = () => import('./drawn');

export const BarChart = lazy<BarChartProps>(async () => ({ default: (await load()).Bars }));
export const PieChart = lazy<PieChartProps>(async () => ({ default: (await load()).Pie }));
