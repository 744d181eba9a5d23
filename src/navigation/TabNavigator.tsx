import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Gift from 'lucide-react-native/icons/gift';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Store from 'lucide-react-native/icons/store';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { useIndexing } from '../hooks/useIndexing';
import { useTaxRulesRefresh } from '../hooks/useTaxRulesRefresh';
import { CalendarScreen } from '../view/screens/calendar/CalendarScreen';
import { HomeScreen } from '../view/screens/home/HomeScreen';
import { InvoicesScreen } from '../view/screens/invoices/InvoicesScreen';
import { MoreScreen } from '../view/screens/more/MoreScreen';
import { RevenueScreen } from '../view/screens/revenue/RevenueScreen';
import { RewardsScreen } from '../view/screens/rewards/RewardsScreen';
import { SellScreen } from '../view/screens/sell/SellScreen';
import { TaxHelpScreen } from '../view/screens/tax/TaxHelpScreen';
import { SourceScreen } from '../view/screens/source/SourceScreen';
import { FloatingTabBar, type TabButton } from './FloatingTabBar';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

/** A screen below that has no button keeps the tab bar visible, with the last button active. */
const tabButtons: TabButton[] = [
  { name: 'Home', labelKey: 'home.tab', icon: Store },
  { name: 'Source', labelKey: 'source.tab', icon: Truck },
  { name: 'Sell', labelKey: 'sell.tab', icon: ShoppingBasket },
  { name: 'Invoices', labelKey: 'invoices.tab', icon: ReceiptText },
  { name: 'Rewards', labelKey: 'rewards.tab', icon: Gift },
  { name: 'More', labelKey: 'more.tab', icon: LayoutGrid },
];

const renderTabBar = (props: BottomTabBarProps): ReactElement => <FloatingTabBar {...props} buttons={tabButtons} />;

export function TabNavigator(): ReactElement {
  useIndexing();
  useTaxRulesRefresh();
  return (
    <Tab.Navigator tabBar={renderTabBar} backBehavior="history" screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Source" getComponent={() => SourceScreen} />
      <Tab.Screen name="Sell" getComponent={() => SellScreen} />
      <Tab.Screen name="Invoices" getComponent={() => InvoicesScreen} />
      <Tab.Screen name="Rewards" getComponent={() => RewardsScreen} />
      <Tab.Screen name="More" getComponent={() => MoreScreen} />
      <Tab.Screen name="Revenue" getComponent={() => RevenueScreen} />
      <Tab.Screen name="TaxHelp" getComponent={() => TaxHelpScreen} />
      <Tab.Screen name="Calendar" getComponent={() => CalendarScreen} />
    </Tab.Navigator>
  );
}
