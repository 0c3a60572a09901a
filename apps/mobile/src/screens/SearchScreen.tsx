import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import { ScreenLayout } from '../components/ui/ScreenLayout.tsx';
import { NextManeuverBar } from '../features/chat/NextManeuverBar.tsx';
import { SearchForm } from '../features/search/SearchForm.tsx';
import type { RootStackParamList } from '../navigation/param-lists.ts';

export function SearchScreen({
  route: { params },
}: NativeStackScreenProps<RootStackParamList, 'Search'>) {
  return (
    <ScreenLayout>
      <NextManeuverBar />
      {/* A link can bring a new query while Search is open. */}
      <SearchForm key={params?.query} purpose={params?.purpose} initialQuery={params?.query} />
    </ScreenLayout>
  );
}
