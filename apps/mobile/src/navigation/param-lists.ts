import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ChatChannel } from '@virage/contracts';

import type { SearchPurpose } from '../lib/search-purpose.ts';

export type TabParamList = { Map: undefined; Chats: undefined; Menu: undefined };

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList>;
  Search: { purpose?: SearchPurpose; query?: string } | undefined;
  Channel: { channel: Pick<ChatChannel, 'id' | 'kind' | 'name'> } | undefined;
  Favorites: undefined;
  History: undefined;
  Settings: undefined;
  Account: undefined;
  SignIn: undefined;
  Moderation: undefined;
  About: undefined;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type useNavigation.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
