export { BankScreen } from './BankScreen';
export { ImportScreen } from './ImportScreen';
export { PreviewScreen } from './PreviewScreen';
