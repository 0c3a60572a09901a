import {
  type GridCategory,
  type NamedTarget,
  SEARCH_DEBOUNCE_MS,
  SEARCH_QUERY_MAX_LENGTH,
} from '@virage/contracts';
import { SPACING } from '@virage/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import { IconButton } from '../../components/ui/IconButton.tsx';
import { LoadingPlaceholder } from '../../components/ui/LoadingPlaceholder.tsx';
import { NavigationHeader } from '../../components/ui/NavigationHeader.tsx';
import { TextField } from '../../components/ui/TextField.tsx';
import { Typography } from '../../components/ui/Typography.tsx';
import { useIsGuidanceOpen } from '../../hooks/guidance/useIsGuidanceOpen.ts';
import { useSearchHistory } from '../../hooks/history/useSearchHistory.ts';
import type { PlaceSearch } from '../../hooks/search/usePlaceSearch.ts';
import { useSearchCenter } from '../../hooks/search/useSearchCenter.ts';
import { useSearchSelection } from '../../hooks/search/useSearchSelection.ts';
import { useTripActions } from '../../hooks/trip/useTripActions.ts';
import { isTripPurpose, type SearchPurpose } from '../../lib/search-purpose.ts';
import { type PlaceSelection, toNamedTarget, toPlaceSelection } from '../../lib/trip-plan.ts';
import { SearchResults } from './SearchResults.tsx';
import { SearchSuggestions } from './SearchSuggestions.tsx';

interface SearchFormProps {
  purpose?: SearchPurpose;
  initialQuery?: string;
}

export function SearchForm({ purpose, initialQuery = '' }: SearchFormProps) {
  const { t } = useTranslation();
  const center = useSearchCenter();
  const isGuiding = useIsGuidanceOpen();
  const { showCategory } = useTripActions();
  const { recordSearch } = useSearchHistory();
  const { applyTarget, isApplying } = useSearchSelection(purpose);

  const toTextSearch = (text: string) => (text.trim() ? { query: text.trim() } : undefined);
  const [fieldText, setFieldText] = useState(initialQuery);
  const [search, setSearch] = useState<Omit<PlaceSearch, 'center'> | undefined>(
    toTextSearch(initialQuery),
  );
  const scheduleSearch = useDebouncedCallback(setSearch, SEARCH_DEBOUNCE_MS);

  function changeText(text: string) {
    setFieldText(text);
    scheduleSearch(toTextSearch(text));
    if (!text.trim()) scheduleSearch.flush();
  }

  function submitText(text: string) {
    changeText(text);
    scheduleSearch.flush();
    if (text.trim()) recordSearch(text.trim());
  }

  function selectTarget(target: NamedTarget, selection?: PlaceSelection) {
    recordSearch(target.name, target);
    applyTarget(target, selection);
  }

  function selectCategory(category: GridCategory) {
    if (!purpose && !isGuiding) return showCategory({ category, center });
    // The map is busy with the route that the place is for, so the results are listed here.
    scheduleSearch.cancel();
    setFieldText(t(`search.categories.${category}`));
    setSearch({ category });
  }

  function renderContent() {
    if (isApplying) {
      return (
        <View style={styles.inset}>
          <LoadingPlaceholder />
        </View>
      );
    }
    if (!search)
      return (
        <SearchSuggestions
          onSelectCategory={selectCategory}
          onSelectTarget={selectTarget}
          onSelectQuery={submitText}
          onSelectFavorite={isTripPurpose(purpose) ? applyTarget : undefined}
        />
      );
    return (
      <SearchResults
        search={{ ...search, center }}
        onSelect={(result) => selectTarget(toNamedTarget(result), toPlaceSelection(result))}
      />
    );
  }

  return (
    <>
      <NavigationHeader
        title={
          <TextField
            autoFocus
            autoCorrect={false}
            enterKeyHint="search"
            icon="search-outline"
            label={t('search.label')}
            isLabelHidden
            placeholder={t('search.placeholder')}
            maxLength={SEARCH_QUERY_MAX_LENGTH}
            value={fieldText}
            onChangeText={changeText}
            onSubmitEditing={() => submitText(fieldText)}
            trailing={
              fieldText !== '' && (
                <IconButton
                  icon="close-circle"
                  color="supportingText"
                  label={t('search.clear')}
                  onPress={() => changeText('')}
                />
              )
            }
          />
        }
      />
      {purpose && (
        <Typography role="heading" variant="subtitle" style={styles.inset}>
          {t(`search.purposes.${purpose}`)}
        </Typography>
      )}
      {renderContent()}
    </>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.xxs },
});
