import type { SearchResult } from '@virage/contracts';
import { useTranslation } from 'react-i18next';

import { ListItem } from '../../components/ui/ListItem.tsx';
import { useIsLargeText } from '../../components/ui/useIsLargeText.ts';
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
  const isLargeText = useIsLargeText();
  const distance = formatDistance(result.distanceM);
  const details = [
    isLargeText && distance,
    result.isApproximate && t('search.approximate'),
    getAddressDetail(result) || t(`place.categories.${result.category}`),
  ];
  return (
    <ListItem
      icon={CATEGORY_ICONS[result.category]}
      title={result.name}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={!isLargeText && distance}
      onPress={() => onSelect(result)}
    />
  );
}
