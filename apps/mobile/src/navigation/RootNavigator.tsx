import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, useMemo } from 'react';

import { useTheme } from '../hooks/theme/useTheme.ts';
import { SearchScreen } from '../screens/SearchScreen.tsx';
import { ACCOUNT_SCREENS } from './account-screens.ts';
import type { RootStackParamList } from './param-lists.ts';
import { TabNavigator } from './TabNavigator.tsx';

const Stack = createNativeStackNavigator<RootStackParamList>();

const accountScreens = Object.entries(ACCOUNT_SCREENS) as [
  keyof RootStackParamList,
  ComponentType,
][];

export function RootNavigator() {
  const { name, colors } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      dark: name === 'night',
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.selectionForeground,
        background: colors.screenBackground,
        card: colors.cardBackground,
        text: colors.bodyText,
        border: colors.dividerLine,
        notification: colors.actionBackground,
      },
    }),
    [name, colors],
  );

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Search" component={SearchScreen} options={{ animation: 'fade' }} />
        {accountScreens.map(([screenName, component]) => (
          <Stack.Screen key={screenName} name={screenName} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
