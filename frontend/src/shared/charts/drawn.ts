export { Bars } from './Bars';
export { Pie } from './Pie';
