import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { TaxServicePackage } from '@tiemloc/domain';
import type { BusinessDate, PrayerId } from '@tiemloc/domain';
import type { InvoiceFileKey } from '../shared/redux/invoices/invoiceOperations';

export type TabParamList = {
  Home: undefined;
  Source: undefined;
  Sell: undefined;
  Rewards: undefined;
  Invoices: undefined;
  More: undefined;
  Revenue: undefined;
  TaxHelp: undefined;
  Calendar: { date?: BusinessDate } | undefined;
};

export type RootParamList = {
  SignIn: undefined;
  ShopSetup: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  RenewSession: undefined;
  Products: undefined;
  /** Without `itemId` the form creates an item, starting from `name`. */
  ProductForm: { itemId?: string; name?: string; barcode?: string };
  StockHistory: { itemId: string };
  Reorder: undefined;
  CatalogProduct: { productId: string };
  Sales: undefined;
  SaleDetail: { saleId: string };
  Receipt: { saleId: string; printsOnOpen?: boolean };
  Spreadsheets: undefined;
  Printer: undefined;
  /** Without `eventId` the form creates an event on `date`. */
  EventForm: { eventId?: string; date: BusinessDate };
  Fortune: undefined;
  FortuneHistory: undefined;
  FortuneSlip: { slipId: number; date: BusinessDate };
  /** Suggests the prayers for `date`, by default today. */
  Prayers: { date?: BusinessDate } | undefined;
  Prayer: { prayerId: PrayerId };
  InvoiceSalePicker: undefined;
  InvoiceForm: { saleId: string };
  InvoiceDetail: { invoiceId: string };
  InvoicePdf: InvoiceFileKey;
  Signature: undefined;
  SignatureForm: undefined;
  Return: { saleId: string };
  DayClose: { date: BusinessDate } | undefined;
  Debts: undefined;
  Customer: { customerId: string };
  DebtReminder: { customerId: string };
  Outbox: undefined;
  Settings: undefined;
  DeleteAccount: undefined;
  Licenses: undefined;
  ShopProfile: undefined;
  TaxRequest: TaxServicePackage;
  Support: undefined;
  Ticket: { ticketId: string };
  NewTicket: { orderId?: string; subject?: string };
  SourcingCart: undefined;
  PurchaseOrders: undefined;
  PurchaseOrder: { orderId: string };
  Vouchers: undefined;
  StampHistory: undefined;
  DisplayPartner: undefined;
  DisplayApplication: undefined;
};

export type RootScreenProps<Name extends keyof RootParamList> = StackScreenProps<RootParamList, Name>;

type AppParamList = RootParamList;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its route types from this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- The interface merges with the library's.
    interface RootParamList extends AppParamList {}
  }
}
