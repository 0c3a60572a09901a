import type { SearchResult } from '@virage/contracts';
import { useTranslation } from 'react-i18next';

import { ListItem } from '../../components/ui/ListItem.tsx';
import { useDistanceFormatter } from '../../hooks/settings/useDistanceFormatter.ts';
import { getAddressDetail } from '../../lib/place-text.ts';
import { CATEGORY_ICONS } from '../place/category-icons.ts';

interface SearchResultRowProps {
  result: SearchResult;
  onSelect: (result: SearchResult) => void;
}

export function SearchResultRow({ result, onSelect }: SearchResultRowProps) {
  const { t } = useTranslation();
  const formatDistance = useDistanceFormatter();
  const detail = getAddressDetail(result) || t(`place.categories.${result.category}`);
  return (
    <ListItem
      icon={CATEGORY_ICONS[result.category]}
      title={result.name}
      subtitle={result.isApproximate ? `${t('search.approximate')} · ${detail}` : detail}
      trailing={formatDistance(result.distanceM)}
      onPress={() => onSelect(result)}
    />
  );
}
