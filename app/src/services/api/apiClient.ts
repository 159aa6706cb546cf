import type * as Api from '@plumtill/domain';

import {createHttpClient, type HttpClientOptions} from './httpClient';

export type ApiClient = ReturnType<typeof createApiClient>;

/** Each method rejects with ApiError or NetworkError. */
export function createApiClient(options: HttpClientOptions) {
  const http = createHttpClient(options);
  return {
    signUp: (input: Api.SignUpInput) => http.post<Api.Session>('/auth/signup', input),
    login: (input: Api.LoginInput) => http.post<Api.Session>('/auth/login', input),
    acceptInvite: (input: Api.AcceptInviteInput) =>
      http.post<Api.Session>('/auth/accept-invite', input),
    logout: () => http.post<void>('/auth/logout'),
    requestPasswordReset: (input: Api.RequestPasswordResetInput) =>
      http.post<void>('/auth/request-password-reset', input),
    resetPassword: (input: Api.ResetPasswordInput) =>
      http.post<void>('/auth/reset-password', input),
    getProfile: () => http.get<Api.Profile>('/me'),

    getOnboarding: () => http.get<Api.Onboarding>('/onboarding'),
    getHome: (query: Api.HomeQuery) => http.get<Api.Home>('/home', query),
    updateBusiness: (input: Api.UpdateBusinessInput) =>
      http.patch<Api.Business>('/business', input),
    getStoreConnection: () => http.get<Api.StoreConnection>('/business/store-connection'),
    createStoreKey: () => http.post<Api.StoreKey>('/business/store-key'),

    listMembers: (query: Api.PageQuery) => http.get<Api.Page<Api.Member>>('/members', query),
    getMember: (id: string) => http.get<Api.Member>(`/members/${id}`),
    inviteMember: (input: Api.InviteMemberInput) => http.post<Api.Member>('/members', input),
    updateMember: (id: string, input: Api.UpdateMemberInput) =>
      http.patch<Api.Member>(`/members/${id}`, input),
    resendInvite: (id: string) => http.post<Api.Member>(`/members/${id}/resend-invite`),

    listBranches: (query: Api.ArchivableQuery) =>
      http.get<Api.Page<Api.Branch>>('/branches', query),
    getBranch: (id: string) => http.get<Api.Branch>(`/branches/${id}`),
    createBranch: (input: Api.CreateBranchInput) => http.post<Api.Branch>('/branches', input),
    updateBranch: (id: string, input: Api.UpdateBranchInput) =>
      http.patch<Api.Branch>(`/branches/${id}`, input),
    deleteBranch: (id: string) => http.delete(`/branches/${id}`),

    listWarehouses: (query: Api.WarehouseQuery) =>
      http.get<Api.Page<Api.Warehouse>>('/warehouses', query),
    getWarehouse: (id: string) => http.get<Api.Warehouse>(`/warehouses/${id}`),
    createWarehouse: (input: Api.CreateWarehouseInput) =>
      http.post<Api.Warehouse>('/warehouses', input),
    updateWarehouse: (id: string, input: Api.UpdateWarehouseInput) =>
      http.patch<Api.Warehouse>(`/warehouses/${id}`, input),
    deleteWarehouse: (id: string) => http.delete(`/warehouses/${id}`),

    listCategories: (query: Api.ArchivableQuery) =>
      http.get<Api.Page<Api.Category>>('/categories', query),
    getCategory: (id: string) => http.get<Api.Category>(`/categories/${id}`),
    createCategory: (input: Api.CreateCategoryInput) =>
      http.post<Api.Category>('/categories', input),
    updateCategory: (id: string, input: Api.UpdateCategoryInput) =>
      http.patch<Api.Category>(`/categories/${id}`, input),
    deleteCategory: (id: string) => http.delete(`/categories/${id}`),

    listProducts: (query: Api.ProductQuery) =>
      http.get<Api.Page<Api.ProductSummary>>('/products', query),
    getProduct: (id: string) => http.get<Api.Product>(`/products/${id}`),
    createProduct: (input: Api.CreateProductInput) => http.post<Api.Product>('/products', input),
    updateProduct: (id: string, input: Api.UpdateProductInput) =>
      http.patch<Api.Product>(`/products/${id}`, input),
    deleteProduct: (id: string) => http.delete(`/products/${id}`),
    getVariant: (id: string) => http.get<Api.Variant>(`/variants/${id}`),
    updateVariant: (id: string, input: Api.UpdateVariantInput) =>
      http.patch<Api.Variant>(`/variants/${id}`, input),
    listCostHistory: (id: string, query: Api.PageQuery) =>
      http.get<Api.Page<Api.CostHistoryRecord>>(`/variants/${id}/cost-history`, query),
    listCatalog: (query: Api.CatalogQuery) =>
      http.get<Api.Page<Api.CatalogItem>>('/catalog', query),

    listShifts: (query: Api.ShiftQuery) => http.get<Api.Page<Api.Shift>>('/shifts', query),
    getShift: (id: string) => http.get<Api.Shift>(`/shifts/${id}`),
    getShiftReport: (id: string) => http.get<Api.ShiftReport>(`/shifts/${id}/report`),
    openShift: (input: Api.OpenShiftInput) => http.post<Api.Shift>('/shifts/open', input),
    createCashMovement: (id: string, input: Api.CreateCashMovementInput) =>
      http.post<Api.CashMovement>(`/shifts/${id}/cash-movements`, input),
    closeShift: (id: string, input: Api.CloseShiftInput) =>
      http.post<Api.Shift>(`/shifts/${id}/close`, input),

    listSales: (query: Api.SaleQuery) => http.get<Api.Page<Api.SaleSummary>>('/sales', query),
    getSale: (id: string) => http.get<Api.Sale>(`/sales/${id}`),
    createSale: (input: Api.CreateSaleInput) => http.post<Api.Sale>('/sales', input),
    syncSales: (sales: Api.OfflineSale[]) =>
      http.post<{results: Api.SyncResult[]}>('/sales/sync', {sales}),
    createSaleReturn: (id: string, input: Api.CreateSaleReturnInput) =>
      http.post<Api.SaleReturn>(`/sales/${id}/return`, input),
    correctPayment: (id: string, input: Api.CorrectPaymentInput) =>
      http.post<Api.Sale>(`/sales/${id}/correct-payment`, input),
    reviewSale: (id: string, input: Api.ReviewSaleInput) =>
      http.post<Api.Sale>(`/sales/${id}/review`, input),

    listPurchases: (query: Api.PurchaseQuery) => http.get<Api.PurchasePage>('/purchases', query),
    listSuppliers: (query: Api.SupplierQuery) =>
      http.get<Api.Page<Api.Supplier>>('/suppliers', query),
    getPurchase: (id: string) => http.get<Api.Purchase>(`/purchases/${id}`),
    getPurchaseStock: (id: string) => http.get<Api.PurchaseStock>(`/purchases/${id}/stock`),
    createPurchase: (input: Api.CreatePurchaseInput) =>
      http.post<Api.Purchase>('/purchases', input),
    updatePurchase: (id: string, input: Api.UpdatePurchaseInput) =>
      http.put<Api.Purchase>(`/purchases/${id}`, input),
    deletePurchase: (id: string) => http.delete(`/purchases/${id}`),
    receivePurchase: (id: string, input: Api.ReceivePurchaseInput) =>
      http.post<Api.Purchase>(`/purchases/${id}/receive`, input),
    createSupplierReturn: (id: string, input: Api.CreateSupplierReturnInput) =>
      http.post<Api.SupplierReturn>(`/purchases/${id}/return`, input),
    correctCost: (id: string, input: Api.CorrectCostInput) =>
      http.post<Api.Purchase>(`/purchases/${id}/correct-cost`, input),

    listStock: (query: Api.StockQuery) => http.get<Api.Page<Api.StockLevel>>('/stock', query),
    listStockMoves: (query: Api.StockMoveQuery) =>
      http.get<Api.Page<Api.StockMove>>('/stock/moves', query),
    adjustStock: (input: Api.AdjustStockInput) =>
      http.post<Api.StockAdjustment>('/stock/adjust', input),
    countStock: (input: Api.CountStockInput) =>
      http.post<Api.StockAdjustment>('/stock/count', input),

    listTransfers: (query: Api.TransferQuery) =>
      http.get<Api.Page<Api.TransferSummary>>('/transfers', query),
    listTransferDestinations: (query: Api.PageQuery) =>
      http.get<Api.Page<Api.Warehouse>>('/transfers/destinations', query),
    getTransfer: (id: string) => http.get<Api.Transfer>(`/transfers/${id}`),
    createTransfer: (input: Api.CreateTransferInput) =>
      http.post<Api.Transfer>('/transfers', input),
    updateTransfer: (id: string, input: Api.UpdateTransferInput) =>
      http.put<Api.Transfer>(`/transfers/${id}`, input),
    deleteTransfer: (id: string) => http.delete(`/transfers/${id}`),
    sendTransfer: (id: string) => http.post<Api.Transfer>(`/transfers/${id}/send`),
    receiveTransfer: (id: string) => http.post<Api.Transfer>(`/transfers/${id}/receive`),
    cancelTransfer: (id: string) => http.post<Api.Transfer>(`/transfers/${id}/cancel`),

    listOnlineOrders: (query: Api.OnlineOrderQuery) =>
      http.get<Api.Page<Api.OnlineOrder>>('/online-orders', query),
    getOnlineOrder: (id: string) => http.get<Api.OnlineOrder>(`/online-orders/${id}`),
    acceptOnlineOrder: (id: string) => http.post<Api.OnlineOrder>(`/online-orders/${id}/accept`),
    fulfilOnlineOrder: (id: string) => http.post<Api.OnlineOrder>(`/online-orders/${id}/fulfil`),
    rejectOnlineOrder: (id: string, input: Api.RejectOrderInput) =>
      http.post<Api.OnlineOrder>(`/online-orders/${id}/reject`, input),

    listLedgerEntries: (query: Api.LedgerQuery) => http.get<Api.LedgerPage>('/ledger', query),
    createLedgerEntry: (input: Api.CreateLedgerEntryInput) =>
      http.post<Api.LedgerEntry>('/ledger', input),
    getReport: (query: Api.ReportQuery) => http.get<Api.Report>('/reports', query),
    listQuantities: (query: Api.QuantitiesQuery) =>
      http.get<Api.Page<Api.VariantQuantities>>('/reports/quantities', query),
  };
}
