import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';

import { useTheme } from '../hooks/theme/useTheme.ts';
import { AboutScreen } from '../screens/AboutScreen.tsx';
import { AccountScreen } from '../screens/AccountScreen.tsx';
import { ChannelScreen } from '../screens/ChannelScreen.tsx';
import { FavoritesScreen } from '../screens/FavoritesScreen.tsx';
import { HistoryScreen } from '../screens/HistoryScreen.tsx';
import { ModerationScreen } from '../screens/ModerationScreen.tsx';
import { SearchScreen } from '../screens/SearchScreen.tsx';
import { SettingsScreen } from '../screens/SettingsScreen.tsx';
import { SignInScreen } from '../screens/SignInScreen.tsx';
import type { RootStackParamList } from './param-lists.ts';
import { TabNavigator } from './TabNavigator.tsx';

const Stack = createNativeStackNavigator<RootStackParamList>();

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
        <Stack.Screen name="Channel" component={ChannelScreen} />
        <Stack.Screen name="Favorites" component={FavoritesScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="Moderation" component={ModerationScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
