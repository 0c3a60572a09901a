import { useNavigation } from '@react-navigation/native';

import { useSearchHistory } from '../../hooks/history/useSearchHistory.ts';
import { useTripActions } from '../../hooks/trip/useTripActions.ts';
import { getAddressDetail } from '../../lib/place-text.ts';
import { HistoryList, type HistoryRow } from './HistoryList.tsx';

export function SearchHistoryTab() {
  const navigation = useNavigation();
  const { searches, deleteSearch } = useSearchHistory();
  const { showPlace } = useTripActions();

  const rows = searches.map(({ id, query, target }): HistoryRow => ({
    id,
    icon: target ? 'location-outline' : 'search-outline',
    title: target?.name || query,
    subtitle: target && getAddressDetail(target),
    onPress: () => (target ? showPlace(target) : navigation.navigate('Search', { query })),
  }));
  return <HistoryList collection="searches" rows={rows} onDelete={deleteSearch} />;
}
