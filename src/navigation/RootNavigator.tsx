import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { OverlayProvider, useTheme } from '../design-system';
import { useAppSelector } from '../shared/redux/hooks';
import { selectSessionStatus } from '../shared/redux/session/sessionSlice';
import { DayCloseScreen } from '../view/screens/dayClose/DayCloseScreen';
import { CustomerScreen } from '../view/screens/debts/CustomerScreen';
import { DebtReminderScreen } from '../view/screens/debts/DebtReminderScreen';
import { DebtsScreen } from '../view/screens/debts/DebtsScreen';
import { DisplayApplicationScreen } from '../view/screens/displayPartner/DisplayApplicationScreen';
import { DisplayPartnerScreen } from '../view/screens/displayPartner/DisplayPartnerScreen';
import { LicensesScreen } from '../view/screens/licenses/LicensesScreen';
import { PurchaseOrderScreen } from '../view/screens/orders/PurchaseOrderScreen';
import { PurchaseOrdersScreen } from '../view/screens/orders/PurchaseOrdersScreen';
import { EventFormScreen } from '../view/screens/calendar/EventFormScreen';
import { FortuneHistoryScreen } from '../view/screens/fortune/FortuneHistoryScreen';
import { FortuneScreen } from '../view/screens/fortune/FortuneScreen';
import { FortuneSlipScreen } from '../view/screens/fortune/FortuneSlipScreen';
import { InvoiceDetailScreen } from '../view/screens/invoices/InvoiceDetailScreen';
import { InvoiceFormScreen } from '../view/screens/invoices/InvoiceFormScreen';
import { InvoicePdfScreen } from '../view/screens/invoices/InvoicePdfScreen';
import { InvoiceSalePickerScreen } from '../view/screens/invoices/InvoiceSalePickerScreen';
import { OutboxScreen } from '../view/screens/outbox/OutboxScreen';
import { PrayerScreen } from '../view/screens/prayers/PrayerScreen';
import { PrayersScreen } from '../view/screens/prayers/PrayersScreen';
import { ProductFormScreen } from '../view/screens/products/ProductFormScreen';
import { ProductsScreen } from '../view/screens/products/ProductsScreen';
import { StampHistoryScreen } from '../view/screens/rewards/StampHistoryScreen';
import { VouchersScreen } from '../view/screens/rewards/VouchersScreen';
import { SpreadsheetsScreen } from '../view/screens/spreadsheets/SpreadsheetsScreen';
import { PrinterScreen } from '../view/screens/receipt/PrinterScreen';
import { ReceiptScreen } from '../view/screens/receipt/ReceiptScreen';
import { ReminderCoordinator } from '../view/screens/reminders/ReminderCoordinator';
import { ReturnScreen } from '../view/screens/returns/ReturnScreen';
import { ReorderScreen } from '../view/screens/reorder/ReorderScreen';
import { SaleDetailScreen } from '../view/screens/sales/SaleDetailScreen';
import { SalesScreen } from '../view/screens/sales/SalesScreen';
import { DeleteAccountScreen } from '../view/screens/settings/DeleteAccountScreen';
import { SettingsScreen } from '../view/screens/settings/SettingsScreen';
import { ShopProfileScreen } from '../view/screens/settings/ShopProfileScreen';
import { ShopSetupScreen } from '../view/screens/shopSetup/ShopSetupScreen';
import { SignatureFormScreen, SignatureScreen } from '../view/screens/signature/SignatureScreen';
import { RenewSessionScreen } from '../view/screens/signIn/RenewSessionScreen';
import { SignInScreen } from '../view/screens/signIn/SignInScreen';
import { CatalogProductScreen } from '../view/screens/source/CatalogProductScreen';
import { SourcingCartScreen } from '../view/screens/sourcingCart/SourcingCartScreen';
import { StartupScreen } from '../view/screens/startup/StartupScreen';
import { StockHistoryScreen } from '../view/screens/stock/StockHistoryScreen';
import { NewTicketScreen } from '../view/screens/support/NewTicketScreen';
import { SupportScreen } from '../view/screens/support/SupportScreen';
import { TicketScreen } from '../view/screens/support/TicketScreen';
import { TaxRequestScreen } from '../view/screens/tax/TaxRequestScreen';
import type { RootParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<RootParamList>();

const screenOptions = { headerShown: false, cardStyle: { flex: 1 } };

/** With `getComponent`, Metro's inline requires load a screen's module on its first visit instead of at launch. */
export function RootNavigator(): ReactElement {
  const { isDark, colors } = useTheme();
  const status = useAppSelector(selectSessionStatus);
  const isMotionReduced = useReducedMotion();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  if (status === 'loading' || status === 'unreadable' || status === 'unsupportedFormat') {
    return <StartupScreen status={status} />;
  }
  return (
    // The key unmounts a shop's screens at once on sign-out. Otherwise they would render without a shop while they animate out.
    <NavigationContainer
      key={status}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      documentTitle={{ enabled: false }}
    >
      <OverlayProvider>
        <Stack.Navigator screenOptions={isMotionReduced ? { ...screenOptions, animation: 'none' } : screenOptions}>
          {status === 'signedOut' && <Stack.Screen name="SignIn" component={SignInScreen} />}
          {status === 'needsShop' && <Stack.Screen name="ShopSetup" getComponent={() => ShopSetupScreen} />}
          {status === 'ready' && (
            <>
              <Stack.Screen name="Tabs" component={TabNavigator} />
              <Stack.Screen name="RenewSession" getComponent={() => RenewSessionScreen} />
              <Stack.Screen name="Products" getComponent={() => ProductsScreen} />
              <Stack.Screen name="ProductForm" getComponent={() => ProductFormScreen} />
              <Stack.Screen name="CatalogProduct" getComponent={() => CatalogProductScreen} />
              <Stack.Screen name="StockHistory" getComponent={() => StockHistoryScreen} />
              <Stack.Screen name="Reorder" getComponent={() => ReorderScreen} />
              <Stack.Screen name="Sales" getComponent={() => SalesScreen} />
              <Stack.Screen name="SaleDetail" getComponent={() => SaleDetailScreen} />
              <Stack.Screen name="InvoiceSalePicker" getComponent={() => InvoiceSalePickerScreen} />
              <Stack.Screen name="InvoiceForm" getComponent={() => InvoiceFormScreen} />
              <Stack.Screen name="InvoiceDetail" getComponent={() => InvoiceDetailScreen} />
              <Stack.Screen name="InvoicePdf" getComponent={() => InvoicePdfScreen} />
              <Stack.Screen name="Signature" getComponent={() => SignatureScreen} />
              <Stack.Screen name="SignatureForm" getComponent={() => SignatureFormScreen} />
              <Stack.Screen name="TaxRequest" getComponent={() => TaxRequestScreen} />
              <Stack.Screen name="Receipt" getComponent={() => ReceiptScreen} />
              <Stack.Screen name="Spreadsheets" getComponent={() => SpreadsheetsScreen} />
              <Stack.Screen name="Printer" getComponent={() => PrinterScreen} />
              <Stack.Screen name="EventForm" getComponent={() => EventFormScreen} />
              <Stack.Screen name="Fortune" getComponent={() => FortuneScreen} />
              <Stack.Screen name="FortuneHistory" getComponent={() => FortuneHistoryScreen} />
              <Stack.Screen name="FortuneSlip" getComponent={() => FortuneSlipScreen} />
              <Stack.Screen name="Prayers" getComponent={() => PrayersScreen} />
              <Stack.Screen name="Prayer" getComponent={() => PrayerScreen} />
              <Stack.Screen name="Return" getComponent={() => ReturnScreen} />
              <Stack.Screen name="DayClose" getComponent={() => DayCloseScreen} />
              <Stack.Screen name="Debts" getComponent={() => DebtsScreen} />
              <Stack.Screen name="Customer" getComponent={() => CustomerScreen} />
              <Stack.Screen name="DebtReminder" getComponent={() => DebtReminderScreen} />
              <Stack.Screen name="Outbox" getComponent={() => OutboxScreen} />
              <Stack.Screen name="Support" getComponent={() => SupportScreen} />
              <Stack.Screen name="Ticket" getComponent={() => TicketScreen} />
              <Stack.Screen name="NewTicket" getComponent={() => NewTicketScreen} />
              <Stack.Screen name="SourcingCart" getComponent={() => SourcingCartScreen} />
              <Stack.Screen name="PurchaseOrders" getComponent={() => PurchaseOrdersScreen} />
              <Stack.Screen name="PurchaseOrder" getComponent={() => PurchaseOrderScreen} />
              <Stack.Screen name="Vouchers" getComponent={() => VouchersScreen} />
              <Stack.Screen name="StampHistory" getComponent={() => StampHistoryScreen} />
              <Stack.Screen name="DisplayPartner" getComponent={() => DisplayPartnerScreen} />
              <Stack.Screen name="DisplayApplication" getComponent={() => DisplayApplicationScreen} />
              <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
              <Stack.Screen name="DeleteAccount" getComponent={() => DeleteAccountScreen} />
              <Stack.Screen name="Licenses" getComponent={() => LicensesScreen} />
              <Stack.Screen name="ShopProfile" getComponent={() => ShopProfileScreen} />
            </>
          )}
        </Stack.Navigator>
      </OverlayProvider>
      <ReminderCoordinator />
    </NavigationContainer>
  );
}
