export interface ReceiptRow {
  label: string;
  value?: string;
  /** Smaller lines under label. */
  details?: string[];
  isTotal?: boolean;
}

export interface ReceiptSection {
  title?: string;
  rows: ReceiptRow[];
}

/** A receipt or report as plain text. ReceiptView and renderReceiptHtml both render it. */
export interface ReceiptContent {
  businessName: string;
  branchName: string;
  title: string;
  sections: ReceiptSection[];
  footer?: string;
}

export interface ReceiptIssuer {
  businessName: string;
  branchName: string;
  currency: string;
  timeZone: string;
}
