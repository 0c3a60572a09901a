import type { ChatChannel } from '@virage/contracts';
import type { ComponentType } from 'react';

import { AboutScreen } from '../screens/AboutScreen.tsx';
import { AccountScreen } from '../screens/AccountScreen.tsx';
import { ChannelScreen } from '../screens/ChannelScreen.tsx';
import { FavoritesScreen } from '../screens/FavoritesScreen.tsx';
import { HistoryScreen } from '../screens/HistoryScreen.tsx';
import { ModerationScreen } from '../screens/ModerationScreen.tsx';
import { SettingsScreen } from '../screens/SettingsScreen.tsx';
import { SignInScreen } from '../screens/SignInScreen.tsx';

export type AccountStackParamList = {
  Favorites: undefined;
  History: undefined;
  Settings: undefined;
  Account: undefined;
  SignIn: undefined;
  About: undefined;
  Channel: { channel: Pick<ChatChannel, 'id' | 'kind' | 'name'> } | undefined;
  Moderation: undefined;
};

export const ACCOUNT_SCREENS: Record<keyof AccountStackParamList, ComponentType> = {
  Favorites: FavoritesScreen,
  History: HistoryScreen,
  Settings: SettingsScreen,
  Account: AccountScreen,
  SignIn: SignInScreen,
  About: AboutScreen,
  Channel: ChannelScreen,
  Moderation: ModerationScreen,
};
