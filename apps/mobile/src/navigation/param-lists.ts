import type { NavigatorScreenParams } from '@react-navigation/native';

import type { SearchPurpose } from '../lib/search-purpose.ts';
import type { AccountStackParamList } from './account-screens.ts';

export type TabParamList = { Map: undefined; Chats: undefined; Menu: undefined };

export type RootStackParamList = AccountStackParamList & {
  Tabs: NavigatorScreenParams<TabParamList>;
  Search: { purpose?: SearchPurpose; query?: string } | undefined;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type useNavigation.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
