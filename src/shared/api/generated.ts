import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
    requestCode: build.mutation<RequestCodeApiResponse, RequestCodeApiArg>({
      query: queryArg => ({
        url: `/auth/request-code`,
        method: 'POST',
        body: queryArg.codeRequest,
      }),
    }),
    verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
      query: queryArg => ({
        url: `/auth/verify`,
        method: 'POST',
        body: queryArg.codeVerification,
      }),
    }),
    refreshTokens: build.mutation<RefreshTokensApiResponse, RefreshTokensApiArg>({
      query: queryArg => ({
        url: `/auth/refresh`,
        method: 'POST',
        body: queryArg.refreshRequest,
      }),
    }),
    signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
      query: () => ({ url: `/auth/sign-out`, method: 'POST' }),
    }),
    exportAccount: build.query<ExportAccountApiResponse, ExportAccountApiArg>({
      query: () => ({ url: `/account/export` }),
    }),
    getDeletionPolicy: build.query<GetDeletionPolicyApiResponse, GetDeletionPolicyApiArg>({
      query: () => ({ url: `/account/deletion-policy` }),
    }),
    requestAccountDeletion: build.mutation<RequestAccountDeletionApiResponse, RequestAccountDeletionApiArg>({
      query: () => ({ url: `/account/deletion`, method: 'POST' }),
    }),
    createShop: build.mutation<CreateShopApiResponse, CreateShopApiArg>({
      query: queryArg => ({
        url: `/shop`,
        method: 'POST',
        body: queryArg.shopInput,
      }),
    }),
    getShop: build.query<GetShopApiResponse, GetShopApiArg>({
      query: () => ({ url: `/shop` }),
    }),
    updateShop: build.mutation<UpdateShopApiResponse, UpdateShopApiArg>({
      query: queryArg => ({
        url: `/shop`,
        method: 'PATCH',
        body: queryArg.shopUpdate,
      }),
    }),
    saveItem: build.mutation<SaveItemApiResponse, SaveItemApiArg>({
      query: queryArg => ({
        url: `/items/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PUT',
        body: queryArg.itemInput,
      }),
    }),
    getItem: build.query<GetItemApiResponse, GetItemApiArg>({
      query: queryArg => ({
        url: `/items/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    deleteItem: build.mutation<DeleteItemApiResponse, DeleteItemApiArg>({
      query: queryArg => ({
        url: `/items/${encodeURIComponent(String(queryArg.id))}`,
        method: 'DELETE',
      }),
    }),
    previewItemImport: build.mutation<PreviewItemImportApiResponse, PreviewItemImportApiArg>({
      query: queryArg => ({
        url: `/item-imports/preview`,
        method: 'POST',
        body: queryArg.body,
        params: {
          name: queryArg.name,
          sellPriceVnd: queryArg.sellPriceVnd,
          unit: queryArg.unit,
          stock: queryArg.stock,
          costVnd: queryArg.costVnd,
          barcodes: queryArg.barcodes,
          category: queryArg.category,
          vatRate: queryArg.vatRate,
          code: queryArg.code,
          baseCode: queryArg.baseCode,
          factor: queryArg.factor,
        },
      }),
    }),
    importItems: build.mutation<ImportItemsApiResponse, ImportItemsApiArg>({
      query: queryArg => ({
        url: `/item-imports`,
        method: 'POST',
        body: queryArg.importBatch,
      }),
    }),
    exportItems: build.query<ExportItemsApiResponse, ExportItemsApiArg>({
      query: () => ({ url: `/exports/items` }),
    }),
    exportSales: build.query<ExportSalesApiResponse, ExportSalesApiArg>({
      query: queryArg => ({
        url: `/exports/sales`,
        params: {
          from: queryArg['from'],
          to: queryArg.to,
        },
      }),
    }),
    exportDebts: build.query<ExportDebtsApiResponse, ExportDebtsApiArg>({
      query: () => ({ url: `/exports/debts` }),
    }),
    getStockHistory: build.query<GetStockHistoryApiResponse, GetStockHistoryApiArg>({
      query: queryArg => ({
        url: `/items/${encodeURIComponent(String(queryArg.id))}/stock-movements`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    countStock: build.mutation<CountStockApiResponse, CountStockApiArg>({
      query: queryArg => ({
        url: `/items/${encodeURIComponent(String(queryArg.id))}/stock-counts`,
        method: 'POST',
        body: queryArg.stockCount,
      }),
    }),
    recordPurchase: build.mutation<RecordPurchaseApiResponse, RecordPurchaseApiArg>({
      query: queryArg => ({
        url: `/purchases`,
        method: 'POST',
        body: queryArg.purchaseInput,
      }),
    }),
    voidPurchase: build.mutation<VoidPurchaseApiResponse, VoidPurchaseApiArg>({
      query: queryArg => ({
        url: `/purchases/${encodeURIComponent(String(queryArg.id))}/void`,
        method: 'POST',
        body: queryArg.purchaseVoid,
      }),
    }),
    listReorderCandidates: build.query<ListReorderCandidatesApiResponse, ListReorderCandidatesApiArg>({
      query: () => ({ url: `/reorder-candidates` }),
    }),
    syncSales: build.mutation<SyncSalesApiResponse, SyncSalesApiArg>({
      query: queryArg => ({
        url: `/sales/sync`,
        method: 'POST',
        body: queryArg.saleBatch,
      }),
    }),
    listSales: build.query<ListSalesApiResponse, ListSalesApiArg>({
      query: queryArg => ({
        url: `/sales`,
        params: {
          date: queryArg.date,
        },
      }),
    }),
    getSale: build.query<GetSaleApiResponse, GetSaleApiArg>({
      query: queryArg => ({
        url: `/sales/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    voidSale: build.mutation<VoidSaleApiResponse, VoidSaleApiArg>({
      query: queryArg => ({
        url: `/sales/${encodeURIComponent(String(queryArg.id))}/void`,
        method: 'POST',
        body: queryArg.voidRequest,
      }),
    }),
    saveCustomer: build.mutation<SaveCustomerApiResponse, SaveCustomerApiArg>({
      query: queryArg => ({
        url: `/customers/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PUT',
        body: queryArg.customerInput,
      }),
    }),
    recordDebtEntry: build.mutation<RecordDebtEntryApiResponse, RecordDebtEntryApiArg>({
      query: queryArg => ({
        url: `/debt-entries`,
        method: 'POST',
        body: queryArg.debtEntryInput,
      }),
    }),
    voidDebtEntry: build.mutation<VoidDebtEntryApiResponse, VoidDebtEntryApiArg>({
      query: queryArg => ({
        url: `/debt-entries/${encodeURIComponent(String(queryArg.id))}/void`,
        method: 'POST',
      }),
    }),
    recordReturn: build.mutation<RecordReturnApiResponse, RecordReturnApiArg>({
      query: queryArg => ({
        url: `/sales/${encodeURIComponent(String(queryArg.id))}/returns`,
        method: 'POST',
        body: queryArg.returnInput,
      }),
    }),
    retryReturnAdjustments: build.mutation<RetryReturnAdjustmentsApiResponse, RetryReturnAdjustmentsApiArg>({
      query: queryArg => ({
        url: `/sales/${encodeURIComponent(String(queryArg.id))}/return-adjustments`,
        method: 'POST',
      }),
    }),
    listSignaturePackages: build.query<ListSignaturePackagesApiResponse, ListSignaturePackagesApiArg>({
      query: () => ({ url: `/signature-packages` }),
    }),
    requestSignature: build.mutation<RequestSignatureApiResponse, RequestSignatureApiArg>({
      query: queryArg => ({
        url: `/signature-requests`,
        method: 'POST',
        body: queryArg.signatureInput,
      }),
    }),
    issueInvoice: build.mutation<IssueInvoiceApiResponse, IssueInvoiceApiArg>({
      query: queryArg => ({
        url: `/invoices`,
        method: 'POST',
        body: queryArg.invoiceInput,
      }),
    }),
    listInvoices: build.query<ListInvoicesApiResponse, ListInvoicesApiArg>({
      query: queryArg => ({
        url: `/invoices`,
        params: {
          status: queryArg.status,
          cursor: queryArg.cursor,
        },
      }),
    }),
    getInvoice: build.query<GetInvoiceApiResponse, GetInvoiceApiArg>({
      query: queryArg => ({
        url: `/invoices/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    cancelInvoice: build.mutation<CancelInvoiceApiResponse, CancelInvoiceApiArg>({
      query: queryArg => ({
        url: `/invoices/${encodeURIComponent(String(queryArg.id))}/cancel`,
        method: 'POST',
      }),
    }),
    getInvoicePdf: build.query<GetInvoicePdfApiResponse, GetInvoicePdfApiArg>({
      query: queryArg => ({
        url: `/invoices/${encodeURIComponent(String(queryArg.id))}/pdf`,
      }),
    }),
    getInvoiceXml: build.query<GetInvoiceXmlApiResponse, GetInvoiceXmlApiArg>({
      query: queryArg => ({
        url: `/invoices/${encodeURIComponent(String(queryArg.id))}/xml`,
      }),
    }),
    getRevenue: build.query<GetRevenueApiResponse, GetRevenueApiArg>({
      query: queryArg => ({
        url: `/revenue`,
        params: {
          from: queryArg['from'],
          to: queryArg.to,
          interval: queryArg.interval,
        },
      }),
    }),
    getTaxRules: build.query<GetTaxRulesApiResponse, GetTaxRulesApiArg>({
      query: () => ({ url: `/tax/rules` }),
    }),
    saveOutsideRevenue: build.mutation<SaveOutsideRevenueApiResponse, SaveOutsideRevenueApiArg>({
      query: queryArg => ({
        url: `/tax/outside-revenues/${encodeURIComponent(String(queryArg.quarter))}`,
        method: 'PUT',
        body: queryArg.outsideRevenueInput,
      }),
    }),
    getTaxSummary: build.query<GetTaxSummaryApiResponse, GetTaxSummaryApiArg>({
      query: queryArg => ({
        url: `/tax/summary`,
        params: {
          period: queryArg.period,
        },
      }),
    }),
    exportRevenueBook: build.query<ExportRevenueBookApiResponse, ExportRevenueBookApiArg>({
      query: queryArg => ({
        url: `/tax/book`,
        params: {
          period: queryArg.period,
          format: queryArg.format,
        },
      }),
    }),
    requestTaxService: build.mutation<RequestTaxServiceApiResponse, RequestTaxServiceApiArg>({
      query: queryArg => ({
        url: `/tax/service-requests`,
        method: 'POST',
        body: queryArg.taxServiceRequestInput,
      }),
    }),
    searchCatalog: build.query<SearchCatalogApiResponse, SearchCatalogApiArg>({
      query: queryArg => ({
        url: `/catalog`,
        params: {
          q: queryArg.q,
          category: queryArg.category,
          cursor: queryArg.cursor,
        },
      }),
    }),
    getCatalogOverview: build.query<GetCatalogOverviewApiResponse, GetCatalogOverviewApiArg>({
      query: () => ({ url: `/catalog/overview` }),
    }),
    getCatalogProduct: build.query<GetCatalogProductApiResponse, GetCatalogProductApiArg>({
      query: queryArg => ({
        url: `/catalog/products/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    saveCalendarEvent: build.mutation<SaveCalendarEventApiResponse, SaveCalendarEventApiArg>({
      query: queryArg => ({
        url: `/calendar-events/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PUT',
        body: queryArg.calendarEventInput,
      }),
    }),
    deleteCalendarEvent: build.mutation<DeleteCalendarEventApiResponse, DeleteCalendarEventApiArg>({
      query: queryArg => ({
        url: `/calendar-events/${encodeURIComponent(String(queryArg.id))}`,
        method: 'DELETE',
      }),
    }),
    drawFortune: build.mutation<DrawFortuneApiResponse, DrawFortuneApiArg>({
      query: queryArg => ({
        url: `/fortune-draws`,
        method: 'POST',
        body: queryArg.fortuneDrawInput,
      }),
    }),
    savePrayerBookmark: build.mutation<SavePrayerBookmarkApiResponse, SavePrayerBookmarkApiArg>({
      query: queryArg => ({
        url: `/prayer-bookmarks/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PUT',
        body: queryArg.prayerBookmarkInput,
      }),
    }),
    parseVoiceOrder: build.mutation<ParseVoiceOrderApiResponse, ParseVoiceOrderApiArg>({
      query: queryArg => ({
        url: `/voice/parse`,
        method: 'POST',
        body: queryArg.voiceTranscript,
      }),
    }),
    saveVoiceAlias: build.mutation<SaveVoiceAliasApiResponse, SaveVoiceAliasApiArg>({
      query: queryArg => ({
        url: `/voice/aliases`,
        method: 'PUT',
        body: queryArg.voiceAlias,
      }),
    }),
    getChanges: build.query<GetChangesApiResponse, GetChangesApiArg>({
      query: queryArg => ({
        url: `/changes`,
        params: {
          cursor: queryArg.cursor,
          saleCursor: queryArg.saleCursor,
        },
      }),
    }),
    createTicket: build.mutation<CreateTicketApiResponse, CreateTicketApiArg>({
      query: queryArg => ({
        url: `/tickets`,
        method: 'POST',
        body: queryArg.ticketInput,
      }),
    }),
    sendTicketMessage: build.mutation<SendTicketMessageApiResponse, SendTicketMessageApiArg>({
      query: queryArg => ({
        url: `/tickets/${encodeURIComponent(String(queryArg.id))}/messages`,
        method: 'POST',
        body: queryArg.ticketMessageInput,
      }),
    }),
    markTicketRead: build.mutation<MarkTicketReadApiResponse, MarkTicketReadApiArg>({
      query: queryArg => ({
        url: `/tickets/${encodeURIComponent(String(queryArg.id))}/read`,
        method: 'POST',
        body: queryArg.ticketReadMark,
      }),
    }),
    submitDisplayApplication: build.mutation<SubmitDisplayApplicationApiResponse, SubmitDisplayApplicationApiArg>({
      query: queryArg => ({
        url: `/display-applications`,
        method: 'POST',
        body: queryArg.displayApplicationInput,
      }),
    }),
    getDisplayPhoto: build.query<GetDisplayPhotoApiResponse, GetDisplayPhotoApiArg>({
      query: queryArg => ({
        url: `/display-applications/${encodeURIComponent(String(queryArg.id))}/photo`,
      }),
    }),
    listClaimableVouchers: build.query<ListClaimableVouchersApiResponse, ListClaimableVouchersApiArg>({
      query: () => ({ url: `/vouchers` }),
    }),
    claimVoucher: build.mutation<ClaimVoucherApiResponse, ClaimVoucherApiArg>({
      query: queryArg => ({
        url: `/vouchers/claim`,
        method: 'POST',
        body: queryArg.voucherClaim,
      }),
    }),
    placeOrders: build.mutation<PlaceOrdersApiResponse, PlaceOrdersApiArg>({
      query: queryArg => ({
        url: `/orders`,
        method: 'POST',
        body: queryArg.checkout,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    getOrder: build.query<GetOrderApiResponse, GetOrderApiArg>({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    listOrderProducts: build.query<ListOrderProductsApiResponse, ListOrderProductsApiArg>({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(String(queryArg.id))}/products`,
      }),
    }),
    cancelOrder: build.mutation<CancelOrderApiResponse, CancelOrderApiArg>({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(String(queryArg.id))}/cancel`,
        method: 'POST',
      }),
    }),
    receiveOrder: build.mutation<ReceiveOrderApiResponse, ReceiveOrderApiArg>({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(String(queryArg.id))}/receive`,
        method: 'POST',
      }),
    }),
    relinkOrderLine: build.mutation<RelinkOrderLineApiResponse, RelinkOrderLineApiArg>({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(String(queryArg.id))}/lines/${encodeURIComponent(String(queryArg.productId))}/item`,
        method: 'PUT',
        body: queryArg.stockTarget,
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as api };
export type GetHealthApiResponse = /** status 200 Success */ EmptyResponse;
export type GetHealthApiArg = void;
export type RequestCodeApiResponse = /** status 200 Success */ EmptyResponse;
export type RequestCodeApiArg = {
  codeRequest: CodeRequest;
};
export type VerifyCodeApiResponse = /** status 200 Success */ SignIn;
export type VerifyCodeApiArg = {
  codeVerification: CodeVerification;
};
export type RefreshTokensApiResponse = /** status 200 Success */ Tokens;
export type RefreshTokensApiArg = {
  refreshRequest: RefreshRequest;
};
export type SignOutApiResponse = /** status 200 Success */ EmptyResponse;
export type SignOutApiArg = void;
export type ExportAccountApiResponse = /** status 200 The file */ Blob;
export type ExportAccountApiArg = void;
export type GetDeletionPolicyApiResponse = /** status 200 Success */ DeletionPolicy;
export type GetDeletionPolicyApiArg = void;
export type RequestAccountDeletionApiResponse = /** status 200 Success */ EmptyResponse;
export type RequestAccountDeletionApiArg = void;
export type CreateShopApiResponse = /** status 200 Success */ Shop;
export type CreateShopApiArg = {
  shopInput: ShopInput;
};
export type GetShopApiResponse = /** status 200 Success */ Shop;
export type GetShopApiArg = void;
export type UpdateShopApiResponse = /** status 200 Success */ Shop;
export type UpdateShopApiArg = {
  shopUpdate: ShopUpdate;
};
export type SaveItemApiResponse = /** status 200 Success */ ShopItem;
export type SaveItemApiArg = {
  id: string;
  itemInput: ItemInput;
};
export type GetItemApiResponse = /** status 200 Success */ ShopItem;
export type GetItemApiArg = {
  id: string;
};
export type DeleteItemApiResponse = /** status 200 Success */ ShopItem;
export type DeleteItemApiArg = {
  id: string;
};
export type PreviewItemImportApiResponse = /** status 200 Success */ ImportPreview;
export type PreviewItemImportApiArg = {
  /** A zero-based column index that replaces the detected one, or -1 for no column */
  name?: number | null;
  /** A zero-based column index that replaces the detected one, or -1 for no column */
  sellPriceVnd?: number | null;
  /** A zero-based column index that replaces the detected one, or -1 for no column */
  unit?: number | null;
  /** A zero-based column index that replaces the detected one, or -1 for no column */
  stock?: number | null;
  /** A zero-based column index that replaces the detected one, or -1 for no column */
  costVnd?: number | null;
  /** A zero-based column index that replaces the detected one, or -1 for no column */
  barcodes?: number | null;
  /** A zero-based column index that replaces the detected one, or -1 for no column */
  category?: number | null;
  /** A zero-based column index that replaces the detected one, or -1 for no column */
  vatRate?: number | null;
  /** A zero-based column index that replaces the detected one, or -1 for no column */
  code?: number | null;
  /** A zero-based column index that replaces the detected one, or -1 for no column */
  baseCode?: number | null;
  /** A zero-based column index that replaces the detected one, or -1 for no column */
  factor?: number | null;
  body: Blob;
};
export type ImportItemsApiResponse = /** status 200 Success */ EmptyResponse;
export type ImportItemsApiArg = {
  importBatch: ImportBatch;
};
export type ExportItemsApiResponse = /** status 200 The file */ Blob;
export type ExportItemsApiArg = void;
export type ExportSalesApiResponse = /** status 200 The file */ Blob;
export type ExportSalesApiArg = {
  from: string;
  to: string;
};
export type ExportDebtsApiResponse = /** status 200 The file */ Blob;
export type ExportDebtsApiArg = void;
export type GetStockHistoryApiResponse = /** status 200 Success */ StockHistoryPage;
export type GetStockHistoryApiArg = {
  id: string;
  cursor?: number;
};
export type CountStockApiResponse = /** status 200 Success */ ShopItem;
export type CountStockApiArg = {
  id: string;
  stockCount: StockCount;
};
export type RecordPurchaseApiResponse = /** status 200 Success */ Purchase;
export type RecordPurchaseApiArg = {
  purchaseInput: PurchaseInput;
};
export type VoidPurchaseApiResponse = /** status 200 Success */ Purchase;
export type VoidPurchaseApiArg = {
  id: string;
  purchaseVoid: PurchaseVoid;
};
export type ListReorderCandidatesApiResponse = /** status 200 Success */ ReorderCandidateList;
export type ListReorderCandidatesApiArg = void;
export type SyncSalesApiResponse = /** status 200 Success */ SaleResults;
export type SyncSalesApiArg = {
  saleBatch: SaleBatch;
};
export type ListSalesApiResponse = /** status 200 Success */ SaleList;
export type ListSalesApiArg = {
  date: string;
};
export type GetSaleApiResponse = /** status 200 Success */ Sale;
export type GetSaleApiArg = {
  id: string;
};
export type VoidSaleApiResponse = /** status 200 Success */ Sale;
export type VoidSaleApiArg = {
  id: string;
  voidRequest: VoidRequest;
};
export type SaveCustomerApiResponse = /** status 200 Success */ Customer;
export type SaveCustomerApiArg = {
  id: string;
  customerInput: CustomerInput;
};
export type RecordDebtEntryApiResponse = /** status 200 Success */ DebtEntry;
export type RecordDebtEntryApiArg = {
  debtEntryInput: DebtEntryInput;
};
export type VoidDebtEntryApiResponse = /** status 200 Success */ DebtEntry;
export type VoidDebtEntryApiArg = {
  id: string;
};
export type RecordReturnApiResponse = /** status 200 Success */ SaleReturnList;
export type RecordReturnApiArg = {
  id: string;
  returnInput: ReturnInput;
};
export type RetryReturnAdjustmentsApiResponse = /** status 200 Success */ SaleReturnList;
export type RetryReturnAdjustmentsApiArg = {
  id: string;
};
export type ListSignaturePackagesApiResponse = /** status 200 Success */ SignaturePackageList;
export type ListSignaturePackagesApiArg = void;
export type RequestSignatureApiResponse = /** status 200 Success */ SignatureRequest;
export type RequestSignatureApiArg = {
  signatureInput: SignatureInput;
};
export type IssueInvoiceApiResponse = /** status 200 Success */ Invoice;
export type IssueInvoiceApiArg = {
  invoiceInput: InvoiceInput;
};
export type ListInvoicesApiResponse = /** status 200 Success */ InvoicePage;
export type ListInvoicesApiArg = {
  status?: 'pending' | 'issued' | 'rejected' | 'cancelled';
  cursor?: number;
};
export type GetInvoiceApiResponse = /** status 200 Success */ Invoice;
export type GetInvoiceApiArg = {
  id: string;
};
export type CancelInvoiceApiResponse = /** status 200 Success */ Invoice;
export type CancelInvoiceApiArg = {
  id: string;
};
export type GetInvoicePdfApiResponse = /** status 200 The file */ Blob;
export type GetInvoicePdfApiArg = {
  id: string;
};
export type GetInvoiceXmlApiResponse = /** status 200 The file */ Blob;
export type GetInvoiceXmlApiArg = {
  id: string;
};
export type GetRevenueApiResponse = /** status 200 Success */ Revenue;
export type GetRevenueApiArg = {
  from: string;
  to: string;
  interval?: 'day' | 'week' | 'month';
};
export type GetTaxRulesApiResponse = /** status 200 Success */ TaxRules;
export type GetTaxRulesApiArg = void;
export type SaveOutsideRevenueApiResponse = /** status 200 Success */ OutsideRevenue;
export type SaveOutsideRevenueApiArg = {
  quarter: string;
  outsideRevenueInput: OutsideRevenueInput;
};
export type GetTaxSummaryApiResponse = /** status 200 Success */ TaxSummary;
export type GetTaxSummaryApiArg = {
  period: string;
};
export type ExportRevenueBookApiResponse = /** status 200 The file */ Blob;
export type ExportRevenueBookApiArg = {
  period: string;
  format: 'xlsx' | 'pdf';
};
export type RequestTaxServiceApiResponse = /** status 200 Success */ TaxServiceRequest;
export type RequestTaxServiceApiArg = {
  taxServiceRequestInput: TaxServiceRequestInput;
};
export type SearchCatalogApiResponse = /** status 200 Success */ CatalogPage;
export type SearchCatalogApiArg = {
  q?: string;
  category?: string | '';
  cursor?: string;
};
export type GetCatalogOverviewApiResponse = /** status 200 Success */ CatalogOverview;
export type GetCatalogOverviewApiArg = void;
export type GetCatalogProductApiResponse = /** status 200 Success */ CatalogProductDetail;
export type GetCatalogProductApiArg = {
  id: string;
};
export type SaveCalendarEventApiResponse = /** status 200 Success */ CalendarEvent;
export type SaveCalendarEventApiArg = {
  id: string;
  calendarEventInput: CalendarEventInput;
};
export type DeleteCalendarEventApiResponse = /** status 200 Success */ CalendarEvent;
export type DeleteCalendarEventApiArg = {
  id: string;
};
export type DrawFortuneApiResponse = /** status 200 Success */ FortuneDraw;
export type DrawFortuneApiArg = {
  fortuneDrawInput: FortuneDrawInput;
};
export type SavePrayerBookmarkApiResponse = /** status 200 Success */ PrayerBookmark;
export type SavePrayerBookmarkApiArg = {
  id:
    | 'than-tai-hang-ngay'
    | 'than-tai-mung-mot-ram'
    | 'gia-tien-mung-mot-ram'
    | 'co-hon'
    | 'khai-truong'
    | 'mo-hang-dau-nam'
    | 'chuyen-tiem'
    | 'via-than-tai'
    | 'ong-tao'
    | 'tat-nien'
    | 'giao-thua'
    | 'mung-mot-tet'
    | 'ram-thang-gieng'
    | 'doan-ngo'
    | 'vu-lan'
    | 'trung-thu';
  prayerBookmarkInput: PrayerBookmarkInput;
};
export type ParseVoiceOrderApiResponse = /** status 200 Success */ VoiceOrder;
export type ParseVoiceOrderApiArg = {
  voiceTranscript: VoiceTranscript;
};
export type SaveVoiceAliasApiResponse = /** status 200 Success */ VoiceAlias;
export type SaveVoiceAliasApiArg = {
  voiceAlias: VoiceAlias;
};
export type GetChangesApiResponse = /** status 200 Success */ ChangePage;
export type GetChangesApiArg = {
  cursor?: number;
  saleCursor?: number;
};
export type CreateTicketApiResponse = /** status 200 Success */ SupportTicket;
export type CreateTicketApiArg = {
  ticketInput: TicketInput;
};
export type SendTicketMessageApiResponse = /** status 200 Success */ SupportTicket;
export type SendTicketMessageApiArg = {
  id: string;
  ticketMessageInput: TicketMessageInput;
};
export type MarkTicketReadApiResponse = /** status 200 Success */ Ticket;
export type MarkTicketReadApiArg = {
  id: string;
  ticketReadMark: TicketReadMark;
};
export type SubmitDisplayApplicationApiResponse = /** status 200 Success */ DisplayApplication;
export type SubmitDisplayApplicationApiArg = {
  displayApplicationInput: DisplayApplicationInput;
};
export type GetDisplayPhotoApiResponse = /** status 200 The file */ Blob;
export type GetDisplayPhotoApiArg = {
  id: string;
};
export type ListClaimableVouchersApiResponse = /** status 200 Success */ VoucherList;
export type ListClaimableVouchersApiArg = void;
export type ClaimVoucherApiResponse = /** status 200 Success */ ShopVoucher;
export type ClaimVoucherApiArg = {
  voucherClaim: VoucherClaim;
};
export type PlaceOrdersApiResponse = /** status 200 Success */ PurchaseOrderList;
export type PlaceOrdersApiArg = {
  'Idempotency-Key'?: string;
  checkout: Checkout;
};
export type GetOrderApiResponse = /** status 200 Success */ PurchaseOrder;
export type GetOrderApiArg = {
  id: string;
};
export type ListOrderProductsApiResponse = /** status 200 Success */ CatalogProductList;
export type ListOrderProductsApiArg = {
  id: string;
};
export type CancelOrderApiResponse = /** status 200 Success */ PurchaseOrder;
export type CancelOrderApiArg = {
  id: string;
};
export type ReceiveOrderApiResponse = /** status 200 Success */ PurchaseOrder;
export type ReceiveOrderApiArg = {
  id: string;
};
export type RelinkOrderLineApiResponse = /** status 200 Success */ PurchaseOrder;
export type RelinkOrderLineApiArg = {
  id: string;
  productId: string;
  stockTarget: StockTarget;
};
export type EmptyResponse = {};
export type ApiError = {
  code: string;
  message: string;
  details?: object;
};
export type ErrorResponse = {
  error: ApiError;
  requestId: string;
};
export type CodeRequest = {
  phone: string;
};
export type Shop = {
  id: string;
  ownerId: string;
  name: string;
  ownerName: string;
  taxCode: string | null;
  province: string;
  address: string;
  bankAccount: {
    bankBin: string;
    accountNumber: string;
    holderName: string;
  } | null;
  taxRegime: 'household' | 'company';
  activityGroup: 'goods' | 'production' | 'services' | 'other';
  autoIssuesInvoices: boolean;
  tier: 'Member' | 'Silver' | 'Gold' | 'Platinum';
  stampCount: number;
  lifetimeStamps: number;
};
export type SignIn = {
  accessToken: string;
  refreshToken: string;
  user: {
    id: string;
    phone: string;
  };
  receiptPrefix: string;
  shop?: Shop;
};
export type CodeVerification = {
  phone: string;
  code: string;
};
export type Tokens = {
  accessToken: string;
  refreshToken: string;
};
export type RefreshRequest = {
  refreshToken: string;
};
export type DeletionPolicy = {
  windowDays: number;
};
export type ShopInput = {
  name: string;
  ownerName: string;
  province: string;
  address: string;
  taxCode?: string | null;
};
export type ShopUpdate = {
  name?: string;
  ownerName?: string;
  province?: string;
  address?: string;
  taxCode?: string | null;
  bankAccount?: {
    bankBin: string;
    accountNumber: string;
    holderName: string;
  } | null;
  taxRegime?: 'household' | 'company';
  activityGroup?: 'goods' | 'production' | 'services' | 'other';
  autoIssuesInvoices?: boolean;
};
export type VatRate = 0 | 5 | 8 | 10;
export type SellingUnit = {
  unit: string;
  factor: number;
  sellPriceVnd: number;
  barcodes: string[];
};
export type Item = {
  id: string;
  name: string;
  unit: string;
  sellPriceVnd: number;
  vatRate: VatRate;
  category: string | null;
  picture: string | null;
  barcodes: string[];
  sellingUnits: SellingUnit[];
  needsPrice: boolean;
  deleted: boolean;
};
export type ShopItem = Item & {
  shopId: string;
  stock: number;
};
export type ItemInput = {
  name: string;
  unit: string;
  sellPriceVnd: number;
  vatRate: VatRate;
  category?: string | null;
  picture?: string | null;
  barcodes?: string[];
  sellingUnits?: SellingUnit[];
};
export type ImportColumn = {
  header: string;
  sample: string;
};
export type ColumnMapping = {
  name: number;
  sellPriceVnd: number;
  unit: number;
  stock: number;
  costVnd: number;
  barcodes: number;
  category: number;
  vatRate: number;
  code: number;
  baseCode: number;
  factor: number;
};
export type PreviewItem = {
  id: string;
  fingerprint: string;
  status: 'new' | 'updated' | 'unchanged';
  name: string;
  unit: string;
  sellPriceVnd: number;
  vatRate: VatRate;
  category: string | null;
  barcodes: string[];
  sellingUnits: SellingUnit[];
  /** Applied only to an item whose stock has never moved */
  stock: number;
  /** Applied only to an item whose cost is unknown */
  costVnd: number | null;
  /** The first of barcodes */
  barcode: string | null;
};
export type ImportRowError = {
  rowNumber: number;
  /** The header, or null when the error concerns the whole row */
  column: string | null;
  code: string;
  message: string;
  /** The rejected text */
  value?: string;
  /** The earlier row that this one repeats */
  otherRowNumber?: number;
  /** The shop's item that already has the barcode */
  otherItemName?: string;
};
export type ImportPreview = {
  columns: ImportColumn[];
  mapping: ColumnMapping;
  /** Required fields without a column. No row is read then */
  missingFields: (
    | 'name'
    | 'sellPriceVnd'
    | 'unit'
    | 'stock'
    | 'costVnd'
    | 'barcodes'
    | 'category'
    | 'vatRate'
    | 'code'
    | 'baseCode'
    | 'factor'
  )[];
  items: PreviewItem[];
  rowErrors: ImportRowError[];
};
export type ImportItem = {
  id: string;
  fingerprint: string;
  status: 'new' | 'updated' | 'unchanged';
  name: string;
  unit: string;
  sellPriceVnd: number;
  vatRate: VatRate;
  category: string | null;
  barcodes: string[];
  sellingUnits: SellingUnit[];
  /** Applied only to an item whose stock has never moved */
  stock: number;
  /** Applied only to an item whose cost is unknown */
  costVnd: number | null;
};
export type ImportBatch = {
  items: ImportItem[];
};
export type StockMovement = {
  sourceId: string;
  kind: 'sale' | 'void' | 'return' | 'count' | 'receipt' | 'relink';
  stockThousandths: number;
  balanceThousandths: number;
  createdAt: string;
  receiptNumber: string | null;
  purchase: {
    id: string;
    itemId: string;
    unit: string;
    factor: number;
    qty: number;
    amountVnd: number;
    createdAt: string;
    previousCostVnd: number | null;
    costVnd: number;
    voided: boolean;
  } | null;
};
export type StockHistoryPage = {
  movements: StockMovement[];
  nextCursor: number | null;
};
export type StockCount = {
  id: string;
  differenceQty: number;
  createdAt: string;
};
export type Purchase = {
  id: string;
  itemId: string;
  unit: string;
  factor: number;
  qty: number;
  amountVnd: number;
  createdAt: string;
  previousCostVnd: number | null;
  costVnd: number;
  voided: boolean;
};
export type PurchaseInput = {
  id: string;
  itemId: string;
  unit: string;
  factor: number;
  qty: number;
  amountVnd: number;
  createdAt: string;
};
export type PurchaseVoid = {
  voidedAt: string;
};
export type CatalogProduct = {
  id: string;
  supplierId: string;
  supplierName: string;
  supplierVerified: boolean;
  name: string;
  category: string;
  unit: string;
  packName: string;
  packSize: number;
  priceVnd: number;
  minQty: number;
  barcode: string | null;
  imageUrl: string | null;
  active: boolean;
  popularity: number;
  createdAt: string;
};
export type ReorderCandidate = {
  itemId: string;
  dailyThousandths: number;
  offer: {
    product: CatalogProduct;
    factor: number;
  } | null;
};
export type ReorderCandidateList = {
  candidates: ReorderCandidate[];
};
export type SaleResult = {
  id: string;
  status: 'accepted' | 'rejected';
  error?: ApiError;
};
export type SaleResults = {
  results: SaleResult[];
};
export type SaleLineInput = {
  itemId?: string | null;
  name: string;
  unit?: string | null;
  factor?: number;
  qty: number;
  unitPriceVnd: number;
  vatRate: VatRate;
  discountVnd?: number;
  costVnd?: number | null;
};
export type SaleInput = {
  id: string;
  receiptNumber?: string | null;
  lines: SaleLineInput[];
  discountVnd?: number;
  creditVnd?: number;
  customerId?: string | null;
  payMethod: 'cash' | 'transfer';
  source: 'manual' | 'voice';
  createdAt: string;
  /** The owner issues the invoice, so automatic issuing skips the sale */
  hasInvoiceDraft?: boolean;
};
export type SaleBatch = {
  sales: SaleInput[];
};
export type SaleLine = {
  itemId: string | null;
  name: string;
  unit: string | null;
  /** Base units in one sold unit */
  factor: number;
  qty: number;
  unitPriceVnd: number;
  vatRate: VatRate;
  discountVnd: number;
  /** The cost of one base unit, or null when unknown */
  costVnd: number | null;
};
export type Sale = {
  id: string;
  shopId: string;
  receiptNumber: string | null;
  lines: SaleLine[];
  discountVnd: number;
  totalVnd: number;
  vatVnd: number;
  creditVnd: number;
  customerId: string | null;
  payMethod: 'cash' | 'transfer';
  source: 'manual' | 'voice';
  status: 'completed' | 'voided';
  voidReason: string | null;
  invoiceId?: string | null;
  invoiceStatus?: ('draft' | 'pending' | 'issued' | 'rejected' | 'cancelled' | null) | null;
  createdAt: string;
};
export type SaleList = {
  sales: Sale[];
};
export type VoidRequest = {
  reason: string;
};
export type Customer = {
  id: string;
  name: string;
  phone: string | null;
};
export type CustomerInput = {
  name: string;
  phone?: string | null;
};
export type DebtEntry = {
  id: string;
  customerId: string;
  kind: 'opening' | 'repayment' | 'sale' | 'return';
  /** Positive when the debt grows, negative when it falls */
  amountVnd: number;
  payMethod: ('cash' | 'transfer' | null) | null;
  saleId: string | null;
  note: string | null;
  voided: boolean;
  createdAt: string;
};
export type DebtEntryInput = {
  id: string;
  customerId: string;
  kind: 'opening' | 'repayment';
  amountVnd: number;
  /** For a repayment; cash by default */
  payMethod?: 'cash' | 'transfer';
  note?: string | null;
  createdAt: string;
};
export type SaleReturn = {
  id: string;
  saleId: string;
  receiptNumber: string | null;
  customerId: string | null;
  lines: {
    lineIndex: number;
    qty: number;
    itemId: string | null;
    name: string;
    unit: string | null;
    factor: number;
    refundVnd: number;
    vatVnd: number;
    costOfGoodsVnd: number | null;
  }[];
  restocks: boolean;
  totalVnd: number;
  creditVnd: number;
  payMethod: 'cash' | 'transfer';
  /** Absent without an adjustment invoice */
  adjustmentStatus?: 'pending' | 'issued' | 'rejected' | 'cancelled';
  createdAt: string;
};
export type SaleReturnList = {
  returns: SaleReturn[];
};
export type ReturnInput = {
  id: string;
  lines: {
    lineIndex: number;
    qty: number;
  }[];
  restocks: boolean;
  /** Deducted from the debt of the sale's customer; capped at the refund */
  creditVnd?: number;
  payMethod: 'cash' | 'transfer';
  createdAt: string;
};
export type SignaturePackage = {
  id: string;
  monthCount: number;
  priceVnd: number;
  /** The certificate authority's own price */
  listPriceVnd: number;
  isOffered: boolean;
};
export type SignaturePackageList = {
  packages: SignaturePackage[];
};
export type SignatureRequest = {
  id: string;
  shopId: string;
  legalName: string;
  taxCode: string;
  /** Masked, except for the last 4 digits */
  idNumber: string;
  package: string;
  monthCount: number;
  priceVnd: number;
  status: 'submitted' | 'verifying' | 'active' | 'rejected';
  statusHistory: {
    status: 'submitted' | 'verifying' | 'active' | 'rejected';
    at: string;
  }[];
  rejectionReason: string | null;
  validUntil: string | null;
  createdAt: string;
};
export type SignatureInput = {
  legalName: string;
  taxCode: string;
  idNumber: string;
  /** An id from GET /signature-packages */
  package: string;
};
export type InvoiceLine = {
  name: string;
  unit: string | null;
  qty: number;
  /** On a VAT invoice: without VAT, with up to 4 decimals */
  unitPriceVnd: number;
  discountVnd: number;
  amountVnd: number;
  /** Null on a sales invoice */
  vatRate: number | null;
  vatVnd: number;
};
export type InvoiceSummary = {
  id: string;
  shopId: string;
  saleId: string;
  status: 'pending' | 'issued' | 'rejected' | 'cancelled';
  form: 'sales' | 'vat';
  series: string;
  /** Null until the invoice is issued */
  number: string | null;
  authorityCode: string | null;
  errorMessage: string | null;
  pdfUrl: string | null;
  buyerName: string | null;
  buyerTaxCode: string | null;
  buyerAddress: string | null;
  amountVnd: number;
  vatVnd: number;
  totalVnd: number;
  /** Only on an adjustment invoice */
  adjustmentReason?: 'cancellation' | 'return';
  issuedAt: string | null;
  createdAt: string;
};
export type Invoice = {
  id: string;
  shopId: string;
  saleId: string;
  status: 'pending' | 'issued' | 'rejected' | 'cancelled';
  form: 'sales' | 'vat';
  series: string;
  /** Null until the invoice is issued */
  number: string | null;
  authorityCode: string | null;
  errorMessage: string | null;
  pdfUrl: string | null;
  buyerName: string | null;
  buyerTaxCode: string | null;
  buyerAddress: string | null;
  amountVnd: number;
  vatVnd: number;
  totalVnd: number;
  /** Only on an adjustment invoice */
  adjustmentReason?: 'cancellation' | 'return';
  issuedAt: string | null;
  createdAt: string;
  lines: InvoiceLine[];
  adjustments: InvoiceSummary[];
};
export type InvoiceInput = {
  saleId: string;
  /** On a retry, omit it to keep the buyer, or send null to remove the buyer */
  buyerName?: string | null;
  buyerTaxCode?: string | null;
  buyerAddress?: string | null;
};
export type InvoicePage = {
  invoices: InvoiceSummary[];
  nextCursor: number | null;
  pendingCount: number;
  rejectedCount: number;
};
export type Revenue = {
  buckets: {
    startDate: string;
    saleCount: number;
    salesVnd: number;
    vatVnd: number;
    cashVnd: number;
    transferVnd: number;
    creditVnd: number;
    purchasesVnd: number;
    repaymentCashVnd: number;
    repaymentTransferVnd: number;
    refundCashVnd: number;
    refundTransferVnd: number;
    refundCreditVnd: number;
    costedSalesVnd: number;
    costOfGoodsVnd: number;
  }[];
};
export type HouseholdRates = {
  vatBasisPoints: number;
  pitBasisPoints: number;
};
export type FilingRule = {
  form: string;
  dueMonthCount: number;
};
export type TaxRules = {
  years: {
    effectiveFrom: string;
    exemptThresholdVnd: number;
    revenueMethodCeilingVnd: number;
    profitPitPercent: number;
    rates: {
      goods: HouseholdRates;
      production: HouseholdRates;
      services: HouseholdRates;
      other: HouseholdRates;
    };
    pitReduction: {
      percent: number;
      maxRevenueVnd: number;
    } | null;
    filings: {
      revenueNotice: FilingRule;
      householdReturn: FilingRule;
      householdFinalization: FilingRule;
      companyReturn: FilingRule;
      companyFinalization: FilingRule;
    };
    legalReferences: string[];
  }[];
  nonWorkingDates: string[];
  packages: {
    type: 'declaration' | 'finalization';
    priceVnd: number;
  }[];
};
export type OutsideRevenue = {
  id: string;
  revenueVnd: number;
};
export type OutsideRevenueInput = {
  revenueVnd: number;
};
export type TaxSummary = {
  period: string;
  salesVnd: number;
  outsideVnd: number;
  revenueVnd: number;
  /** The VAT included in sale prices, which a household does not owe */
  collectedVatVnd: number;
  /** Null for a company and for a year without rules */
  estimate: {
    isExempt: boolean;
    vatBaseVnd: number;
    vatVnd: number;
    possibleVatVnd: number;
    /** Null when personal income tax is assessed on profit */
    pit: {
      baseVnd: number;
      beforeReductionVnd: number;
      reductionVnd: number;
      payableVnd: number;
    } | null;
    totalVnd: number;
  } | null;
};
export type TaxServiceRequest = {
  id: string;
  shopId: string;
  type: 'declaration' | 'finalization';
  period: string;
  ticketId: string;
};
export type TaxServiceRequestInput = {
  id: string;
  type: 'declaration' | 'finalization';
  period: string;
  note?: string;
};
export type CatalogPage = {
  products: CatalogProduct[];
  nextCursor: string | null;
};
export type CatalogCategory = {
  name: string;
  imageUrl: string | null;
};
export type CatalogOverview = {
  categories: CatalogCategory[];
  supplierCount: number;
};
export type CatalogProductDetail = {
  product: CatalogProduct;
  otherOffers: CatalogProduct[];
};
export type CalendarEvent = {
  id: string;
  title: string;
  solarDate: string;
  time: string | null;
  repeatLunarYearly: boolean;
  reminderMinutes: number | null;
  deleted: boolean;
};
export type CalendarEventInput = {
  title: string;
  solarDate: string;
  time: string | null;
  repeatLunarYearly: boolean;
  reminderMinutes: number | null;
};
export type FortuneDraw = {
  id: string;
  lunarKey: string;
  slipId: number;
  drawnAt: string;
};
export type FortuneDrawInput = {
  drawnAt: string;
};
export type PrayerBookmark = {
  id: string;
  isBookmarked: boolean;
};
export type PrayerBookmarkInput = {
  isBookmarked: boolean;
};
export type VoiceSuggestion = {
  itemId: string;
  unit: string;
};
export type VoiceLine = {
  /** Null when no item or several items fit */
  itemId: string | null;
  name: string;
  /** The item's base unit or one of its selling units */
  unit: string | null;
  qty: number;
  /** For an unmatched line, the spoken price or 0 */
  unitPriceVnd: number;
  /** The words of the transcript that name the item */
  spokenName: string;
  suggestions: VoiceSuggestion[];
};
export type VoiceOrder = {
  lines: VoiceLine[];
};
export type VoiceTranscript = {
  transcript: string;
};
export type VoiceAlias = {
  phrase: string;
  itemId: string;
};
export type Ticket = {
  id: string;
  /** Absent only on a device, until the ticket has synced */
  number?: number;
  subject: string;
  orderId: string | null;
  status: 'open' | 'answered' | 'closed';
  readSequence: number;
  createdAt: string;
  updatedAt: string;
};
export type TicketMessage = {
  id: string;
  ticketId: string;
  /** Absent only on a device, until the message has synced */
  sequence?: number;
  from: 'shop' | 'agent';
  text: string;
  at: string;
};
export type DisplayApplication = {
  id: string;
  number: number;
  shopId: string;
  /** A path on this server that needs the shop's token */
  photoUrl: string;
  placement: string;
  status: 'submitted' | 'approved' | 'rejected' | 'active';
  benefitNote: string | null;
  rejectionReason: string | null;
  createdAt: string;
};
export type StockLevel = {
  id: string;
  stockThousandths: number;
  saleCount: number;
  costVnd: number | null;
};
export type DailyTotals = {
  id: string;
  saleCount: number;
  salesVnd: number;
  vatVnd: number;
  cashVnd: number;
  transferVnd: number;
  creditVnd: number;
  purchasesVnd: number;
  repaymentCashVnd: number;
  repaymentTransferVnd: number;
  refundCashVnd: number;
  refundTransferVnd: number;
  refundCreditVnd: number;
  costedSalesVnd: number;
  costOfGoodsVnd: number;
};
export type ShopVoucher = {
  id: string;
  code: string;
  title: string;
  discountType: 'amount' | 'percent';
  value: number;
  minOrderVnd: number;
  maxDiscountVnd: number | null;
  minTier: 'Member' | 'Silver' | 'Gold' | 'Platinum';
  validFrom: string;
  validTo: string;
  status: 'owned' | 'used' | 'expired';
};
export type StampEvent = {
  id: string;
  orderId: string;
  stamps: number;
  at: string;
};
export type OrderLine = {
  productId: string;
  name: string;
  qty: number;
  unitPriceVnd: number;
  product: CatalogProduct;
  receipt: {
    itemId: string;
    factor: number;
    previousCostVnd: number | null;
    costVnd: number;
  } | null;
};
export type PurchaseOrder = {
  id: string;
  shopId: string;
  number: number;
  supplierId: string;
  supplierName: string;
  lines: OrderLine[];
  subtotalVnd: number;
  discountVnd: number;
  totalVnd: number;
  voucherId: string | null;
  payMethod: 'cash' | 'transfer';
  status: 'placed' | 'confirmed' | 'shipping' | 'delivered' | 'received' | 'cancelled';
  statusHistory: {
    status: 'placed' | 'confirmed' | 'shipping' | 'delivered' | 'received' | 'cancelled';
    at: string;
  }[];
  cancelReason: string | null;
  createdAt: string;
};
export type ProductLink = {
  id: string;
  itemId: string;
  factor: number;
};
export type ChangedRecords = {
  shops?: Shop[];
  tickets?: Ticket[];
  ticketMessages?: TicketMessage[];
  displayApplications?: DisplayApplication[];
  calendarEvents?: CalendarEvent[];
  fortuneDraws?: FortuneDraw[];
  prayerBookmarks?: PrayerBookmark[];
  items?: Item[];
  stockLevels?: StockLevel[];
  sales?: Sale[];
  saleReturns?: SaleReturn[];
  customers?: Customer[];
  debtEntries?: DebtEntry[];
  signatureRequests?: SignatureRequest[];
  outsideRevenues?: OutsideRevenue[];
  dailyTotals?: DailyTotals[];
  shopVouchers?: ShopVoucher[];
  stampEvents?: StampEvent[];
  purchaseOrders?: PurchaseOrder[];
  productLinks?: ProductLink[];
};
export type ChangePage = {
  records: ChangedRecords;
  cursor: number;
  saleCursor: number;
  hasMore: boolean;
  /** Changes when the database is restored from a backup, which invalidates earlier cursors */
  restoreId?: string;
};
export type SupportTicket = {
  id: string;
  /** Absent only on a device, until the ticket has synced */
  number?: number;
  subject: string;
  orderId: string | null;
  status: 'open' | 'answered' | 'closed';
  readSequence: number;
  createdAt: string;
  updatedAt: string;
  shopId: string;
  messages: TicketMessage[];
};
export type TicketInput = {
  id?: string;
  subject: string;
  text?: string;
  orderId?: string;
};
export type TicketMessageInput = {
  id?: string;
  text: string;
};
export type TicketReadMark = {
  readSequence: number;
};
export type DisplayApplicationInput = {
  id?: string;
  placement: string;
  /** JPEG, PNG or WebP, at most 2 MiB */
  photoBase64: string;
};
export type Voucher = {
  id: string;
  code: string;
  title: string;
  discountType: 'amount' | 'percent';
  value: number;
  minOrderVnd: number;
  maxDiscountVnd: number | null;
  minTier: 'Member' | 'Silver' | 'Gold' | 'Platinum';
  validFrom: string;
  validTo: string;
  usesLeft: number;
  isListed: boolean;
};
export type VoucherList = {
  vouchers: Voucher[];
};
export type VoucherClaim = {
  code: string;
};
export type PurchaseOrderList = {
  orders: PurchaseOrder[];
};
export type Checkout = {
  lines: {
    productId: string;
    qty: number;
    unitPriceVnd?: number;
  }[];
  payMethod?: 'cash' | 'transfer';
  voucherId?: string | null;
  voucherSupplierId?: string | null;
  expectedTotalVnd?: number;
};
export type CatalogProductList = {
  products: CatalogProduct[];
};
export type StockTarget = {
  itemId: string;
  factor: number;
};
export const {
  useGetHealthQuery,
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useRefreshTokensMutation,
  useSignOutMutation,
  useExportAccountQuery,
  useGetDeletionPolicyQuery,
  useRequestAccountDeletionMutation,
  useCreateShopMutation,
  useGetShopQuery,
  useUpdateShopMutation,
  useSaveItemMutation,
  useGetItemQuery,
  useDeleteItemMutation,
  usePreviewItemImportMutation,
  useImportItemsMutation,
  useExportItemsQuery,
  useExportSalesQuery,
  useExportDebtsQuery,
  useGetStockHistoryQuery,
  useCountStockMutation,
  useRecordPurchaseMutation,
  useVoidPurchaseMutation,
  useListReorderCandidatesQuery,
  useSyncSalesMutation,
  useListSalesQuery,
  useGetSaleQuery,
  useVoidSaleMutation,
  useSaveCustomerMutation,
  useRecordDebtEntryMutation,
  useVoidDebtEntryMutation,
  useRecordReturnMutation,
  useRetryReturnAdjustmentsMutation,
  useListSignaturePackagesQuery,
  useRequestSignatureMutation,
  useIssueInvoiceMutation,
  useListInvoicesQuery,
  useGetInvoiceQuery,
  useCancelInvoiceMutation,
  useGetInvoicePdfQuery,
  useGetInvoiceXmlQuery,
  useGetRevenueQuery,
  useGetTaxRulesQuery,
  useSaveOutsideRevenueMutation,
  useGetTaxSummaryQuery,
  useExportRevenueBookQuery,
  useRequestTaxServiceMutation,
  useSearchCatalogQuery,
  useGetCatalogOverviewQuery,
  useGetCatalogProductQuery,
  useSaveCalendarEventMutation,
  useDeleteCalendarEventMutation,
  useDrawFortuneMutation,
  useSavePrayerBookmarkMutation,
  useParseVoiceOrderMutation,
  useSaveVoiceAliasMutation,
  useGetChangesQuery,
  useCreateTicketMutation,
  useSendTicketMessageMutation,
  useMarkTicketReadMutation,
  useSubmitDisplayApplicationMutation,
  useGetDisplayPhotoQuery,
  useListClaimableVouchersQuery,
  useClaimVoucherMutation,
  usePlaceOrdersMutation,
  useGetOrderQuery,
  useListOrderProductsQuery,
  useCancelOrderMutation,
  useReceiveOrderMutation,
  useRelinkOrderLineMutation,
} = injectedRtkApi;
