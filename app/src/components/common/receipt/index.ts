export {buildSaleReceipt} from './buildSaleReceipt';
export {PrintButtons} from './PrintButtons';
export type {ReceiptContent, ReceiptIssuer, ReceiptRow, ReceiptSection} from './receiptContent';
export {ReceiptView} from './ReceiptView';
export {useReceiptIssuer} from './useReceiptIssuer';
