import type {Page} from '@playwright/test';

import type {RouteName} from '../../app/src/navigation/screenDefinition';
import {clickDialogButton, getButton, openTab} from '../support/locators';
import {getChargeButton, getProductTiles, openCart} from '../support/posPage';

interface ScreenState {
  /** Shown only once the state has its data. */
  expectedText: string;
}

interface ScreenStep extends ScreenState {
  name: string;
  /** Starts from the previous step. */
  performActions: (page: Page) => Promise<unknown>;
}

interface ScreenRow extends ScreenState {
  /** Each ":name" is replaced by the id of that name from findRecordIds. */
  path: string;
  isSignedOut?: boolean;
  steps?: ScreenStep[];
}

/** Each action is a function, or the name of a button to press. */
function defineStep(
  name: string,
  expectedText: string,
  ...actions: (string | RegExp | ScreenStep['performActions'])[]
): ScreenStep {
  async function performActions(page: Page) {
    for (const action of actions) {
      await (typeof action === 'function' ? action(page) : getButton(page, action).first().click());
    }
  }
  return {name, expectedText, performActions};
}

const closeSheet = (page: Page) => clickDialogButton(page, 'Close');

const POS_STEPS = [
  defineStep('grid', 'left', page => getProductTiles(page).first().click()),
  defineStep('cart', 'each', /, [\d,]+ left$/, openCart),
  defineStep('quantity', 'Set quantity', /^Quantity of /),
  defineStep('discount', 'Percentage off', closeSheet, 'Discount'),
  defineStep('confirmation', 'Empty the cart?', closeSheet, 'Empty'),
  defineStep('hold', 'Hold this cart', 'Cancel', 'Hold'),
  defineStep('held carts', 'Tap one to resume it.', 'Hold cart', 'Held, 1 cart'),
  defineStep('payment', 'To pay', /^Held Cart /, page => getChargeButton(page).click()),
  defineStep('split payment', 'Still to pay', 'Split payment'),
  defineStep('receipt', 'Change due', closeSheet, 'Exact cash'),
];

export const SCREEN_TABLE: Record<RouteName, ScreenRow> = {
  SignIn: {path: '/sign-in', expectedText: 'Welcome back', isSignedOut: true},
  SignUp: {path: '/sign-up', expectedText: 'Create your business', isSignedOut: true},
  AcceptInvite: {path: '/invite', expectedText: 'Join your team', isSignedOut: true},
  ForgotPassword: {path: '/forgot-password', expectedText: 'Send link', isSignedOut: true},
  ResetPassword: {path: '/reset-password', expectedText: 'New password', isSignedOut: true},

  Home: {path: '/', expectedText: 'Low stock'},
  More: {path: '/more', expectedText: 'This device'},
  BranchPicker: {path: '/choose-branch', expectedText: 'Current'},
  Settings: {path: '/settings', expectedText: 'Last order'},
  QueuedSales: {path: '/queued-sales', expectedText: 'Nothing to sync'},

  Sell: {path: '/sell', expectedText: 'left', steps: POS_STEPS},
  Sales: {
    path: '/sales',
    expectedText: 'Sale #',
    steps: [defineStep('dates', 'Last 7 days', /^Dates: /)],
  },
  SaleSearch: {path: '/sales/search?purpose=return', expectedText: 'Sale #'},
  SaleDetail: {path: '/sales/:saleId', expectedText: 'Subtotal'},
  SaleReturn: {
    path: '/sales/:saleId/return',
    expectedText: 'What is coming back',
    steps: [defineStep('selection', 'Back in stock', 'Select all')],
  },
  ReturnReceipt: {path: '/sales/:saleId/returns/:returnId?purpose=payout', expectedText: 'Done'},
  SaleReviews: {path: '/sales/review', expectedText: 'Mark as reviewed'},

  Shifts: {path: '/shifts', expectedText: 'Short by'},
  ShiftOpen: {path: '/shifts/open', expectedText: 'float'},
  ShiftDetail: {path: '/shifts/:shiftId', expectedText: 'Payment corrections'},
  ShiftClose: {
    path: '/shifts/:shiftId/close',
    expectedText: 'Expected in cash',
    steps: [defineStep('denominations', 'Other cash', page => openTab(page, 'Notes and coins'))],
  },
  CashMovement: {path: '/shifts/:shiftId/cash/out', expectedText: 'Shop expense'},

  Purchases: {path: '/purchases', expectedText: '1 draft'},
  PurchaseForm: {
    path: '/purchases/form?purchaseId=:draftId',
    expectedText: 'Save draft',
    steps: [
      defineStep('search', 'variants', 'Add items'),
      defineStep('grid', 'in stock', /\d variants$/),
    ],
  },
  PurchaseDetail: {path: '/purchases/:purchaseId', expectedText: 'Return goods'},
  PurchaseReceive: {path: '/purchases/:draftId/receive', expectedText: 'Margin'},
  SupplierReturn: {path: '/purchases/:purchaseId/return', expectedText: 'from this delivery'},
  CostCorrection: {path: '/purchases/:purchaseId/correct-cost', expectedText: 'Entered as'},
  CostHistory: {path: '/cost-history/:variantId', expectedText: 'Delivery received'},

  Products: {path: '/products', expectedText: 'variants'},
  ProductForm: {path: '/products/form?productId=:productId', expectedText: 'Save product'},
  Categories: {path: '/categories', expectedText: 'Add a category'},
  CategoryForm: {path: '/categories/form', expectedText: 'Save category'},

  Stock: {path: '/stock', expectedText: 'Count stock'},
  StockDetail: {
    path: '/stock/:warehouseId/:variantId',
    expectedText: 'Average cost',
    steps: [defineStep('adjustment', 'Save adjustment', 'Adjust stock')],
  },
  StockCount: {path: '/stock/count?variantIds=:variantId', expectedText: 'Expected'},
  Transfers: {path: '/transfers', expectedText: 'Outgoing'},
  TransferForm: {path: '/transfers/form?transferId=:transferId', expectedText: 'Available'},
  TransferDetail: {path: '/transfers/:transferId', expectedText: 'Made by'},

  OnlineOrders: {path: '/online-orders', expectedText: 'Order 1001'},
  OnlineOrderDetail: {path: '/online-orders/:orderId', expectedText: 'Sale total'},
  Ledger: {path: '/finance', expectedText: 'Sale #'},
  LedgerEntryForm: {path: '/finance/form', expectedText: 'What was it for?'},
  Reports: {
    path: '/reports',
    expectedText: 'Share of sales',
    steps: [defineStep('quantities', 'Items sold', page => openTab(page, 'Quantities'))],
  },

  Branches: {path: '/branches', expectedText: '% tax'},
  BranchForm: {path: '/branches/form?branchId=:branchId', expectedText: 'Save branch'},
  Warehouses: {path: '/warehouses', expectedText: 'Sales warehouse'},
  WarehouseForm: {path: '/warehouses/form?warehouseId=:warehouseId', expectedText: 'Archive'},
  Members: {path: '/users', expectedText: 'Cashier'},
  MemberForm: {path: '/users/form', expectedText: 'Give discounts'},
};

export function fillPath(path: string, recordIds: Record<string, string | undefined>) {
  return path.replace(/:(\w+)/g, (match, idName: string) => recordIds[idName] ?? match);
}
