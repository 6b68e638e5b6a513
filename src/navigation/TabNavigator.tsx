import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import FileOutput from 'lucide-react-native/icons/file-output';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocalization } from '../i18n/useLocalization';
import { ExportScreen } from '../screens/export/ExportScreen';
import { LedgerScreen } from '../screens/ledger/LedgerScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { Icon, type IconGlyph } from '../ui/Icon';
import { useColors } from '../ui/theme';
import { typography } from '../ui/tokens';
import type { TabParamList } from './routes';

const TAB_BAR_HEIGHT = 56;

const Tab = createBottomTabNavigator<TabParamList>();

function buildTabOptions(title: string, glyph: IconGlyph): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => <Icon glyph={glyph} size={24} color={focused ? 'accent' : 'textTertiary'} />,
  };
}

export function TabNavigator() {
  const { t } = useLocalization();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.textTertiary,
        tabBarLabelStyle: typography.chip,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, elevation: 0 },
      }}
    >
      <Tab.Screen
        name="Ledger"
        component={LedgerScreen}
        options={buildTabOptions(t('common.tabs.ledger'), BookOpenText)}
      />
      <Tab.Screen
        name="Search"
        component={SearchScreen}
        options={buildTabOptions(t('common.tabs.search'), Search)}
      />
      <Tab.Screen
        name="Export"
        component={ExportScreen}
        options={buildTabOptions(t('common.tabs.export'), FileOutput)}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={buildTabOptions(t('common.tabs.settings'), Settings)}
      />
    </Tab.Navigator>
  );
}
