import type {NavigatorScreenParams} from '@react-navigation/native';

export type TabParamList = {
  Home: undefined;
  Sales: {date?: string} | undefined;
  Sell: undefined;
  Purchases: undefined;
  More: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  SignUp: undefined;
  AcceptInvite: {token?: string} | undefined;
  ForgotPassword: undefined;
  ResetPassword: {token?: string} | undefined;
  BranchPicker: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Settings: undefined;

  QueuedSales: undefined;

  SaleSearch: {shiftId?: string; purpose?: 'return'} | undefined;
  SaleDetail: {saleId: string};
  SaleReturn: {saleId: string};
  /** purpose adds the instruction to pay the customer, which a reprint must not show. */
  ReturnReceipt: {saleId: string; returnId: string; purpose?: 'payout'};
  SaleReviews: undefined;

  Shifts: undefined;
  /** Opening leads to the Sell tab, or with purpose back to the screen that needed a shift. */
  ShiftOpen: {purpose?: 'return'} | undefined;
  ShiftDetail: {shiftId: string};
  ShiftClose: {shiftId: string};
  CashMovement: {shiftId: string; direction: 'in' | 'out'};

  PurchaseForm: {purchaseId?: string} | undefined;
  PurchaseDetail: {purchaseId: string};
  PurchaseReceive: {purchaseId: string};
  SupplierReturn: {purchaseId: string};
  CostCorrection: {purchaseId: string};
  CostHistory: {variantId: string};

  Products: undefined;
  /** barcode prefills a new product. Saving refreshes the local catalog, then goes back. */
  ProductForm: {productId?: string; barcode?: string} | undefined;
  Categories: undefined;
  CategoryForm: {categoryId?: string; parentId?: string} | undefined;

  Stock: {filter?: 'low'} | undefined;
  StockDetail: {warehouseId: string; variantId: string};
  /** variantIds is comma-separated and prefills the lines. */
  StockCount: {warehouseId?: string; variantIds?: string} | undefined;

  Transfers: undefined;
  TransferForm: {transferId?: string} | undefined;
  TransferDetail: {transferId: string};

  OnlineOrders: undefined;
  OnlineOrderDetail: {orderId: string};

  Ledger: undefined;
  LedgerEntryForm: {branchId?: string; kind?: 'expense' | 'income'} | undefined;
  Reports: undefined;

  Branches: undefined;
  BranchForm: {branchId?: string} | undefined;
  Warehouses: undefined;
  WarehouseForm: {warehouseId?: string} | undefined;
  Members: undefined;
  MemberForm: {memberId?: string} | undefined;
};
