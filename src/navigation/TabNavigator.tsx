import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';

import { Icon, type IconName, TabBar } from '@/components';
import { PositionsScreen } from '@/features/positions/PositionsScreen';
import { SignalsScreen } from '@/features/signals/SignalsScreen';
import { usePendingSignals } from '@/features/signals/use-pending-signals';
import { TodayScreen } from '@/features/today/TodayScreen';
import { TradesScreen } from '@/features/trades/TradesScreen';
import { tabText } from '@/i18n/navigation';

import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => (
      <Icon name={icon} size="lg" color={focused ? 'accent' : 'textSecondary'} />
    ),
  };
}

export function TabNavigator() {
  const pendingCount = usePendingSignals().length;
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen
        name="Today"
        component={TodayScreen}
        options={createTabOptions(tabText.today, 'sun')}
      />
      <Tab.Screen
        name="Positions"
        component={PositionsScreen}
        options={createTabOptions(tabText.positions, 'pie-chart')}
      />
      <Tab.Screen
        name="Signals"
        component={SignalsScreen}
        options={{
          ...createTabOptions(tabText.signals, 'zap'),
          tabBarBadge: pendingCount > 0 ? pendingCount : undefined,
        }}
      />
      <Tab.Screen
        name="Trades"
        component={TradesScreen}
        options={createTabOptions(tabText.trades, 'list')}
      />
    </Tab.Navigator>
  );
}
