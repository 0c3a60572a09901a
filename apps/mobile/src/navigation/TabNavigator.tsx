import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { FONT_FAMILIES, SPACING, TAB_BAR_HEIGHT, TEXT_SIZES } from '@virage/theme';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/ui/Icon.tsx';
import { useUnreadMessageCount } from '../hooks/chat/useUnreadMessageCount.ts';
import { useMapMode } from '../hooks/map/useMapMode.ts';
import { useTheme } from '../hooks/theme/useTheme.ts';
import { ChatsScreen } from '../screens/ChatsScreen.tsx';
import { MapScreen } from '../screens/MapScreen.tsx';
import { MenuScreen } from '../screens/MenuScreen.tsx';
import type { TabParamList } from './param-lists.ts';

const Tab = createBottomTabNavigator<TabParamList>();

const ICON_NAMES_BY_TAB = { Map: 'map', Chats: 'chatbubbles', Menu: 'menu' } as const;

export function TabNavigator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const labelGrowth = TEXT_SIZES.footnote.lineHeight * (useWindowDimensions().fontScale - 1);
  const mapMode = useMapMode();
  const unreadCount = useUnreadMessageCount();

  return (
    <Tab.Navigator
      // Detaching the Map would make Android rebuild the map view, and lose its tiles when offline.
      detachInactiveScreens={false}
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`common.tabs.${route.name}`),
        tabBarAccessibilityLabel: t(`common.tabs.${route.name}`),
        tabBarInactiveTintColor: colors.supportingText,
        tabBarLabelStyle: {
          ...TEXT_SIZES.footnote,
          fontFamily: FONT_FAMILIES.medium,
          fontWeight: 'normal',
        },
        // The badge is a dot; the channel list has the counts.
        tabBarBadgeStyle: { minWidth: SPACING.xs, height: SPACING.xs, top: 0 },
        tabBarStyle:
          route.name === 'Map' && mapMode !== 'browse'
            ? { display: 'none' }
            : { height: TAB_BAR_HEIGHT + labelGrowth + insets.bottom, paddingTop: SPACING.xxs },
        tabBarIcon: ({ focused }) => (
          <Icon
            name={
              focused ? ICON_NAMES_BY_TAB[route.name] : `${ICON_NAMES_BY_TAB[route.name]}-outline`
            }
            color={focused ? 'selectionForeground' : 'supportingText'}
            size="large"
          />
        ),
      })}
    >
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen
        name="Chats"
        component={ChatsScreen}
        options={{ tabBarBadge: unreadCount > 0 ? '' : undefined }}
      />
      <Tab.Screen name="Menu" component={MenuScreen} />
    </Tab.Navigator>
  );
}
