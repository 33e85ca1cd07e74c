export { ReceiptPanel } from './ReceiptPanel';
export { UnsentList } from './UnsentList';
