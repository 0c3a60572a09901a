import { keepPreviousData, useQuery } from '@tanstack/react-query';
import {
  type Place,
  type Point,
  SEARCH_DEBOUNCE_MS,
  SEARCH_QUERY_MAX_LENGTH,
} from '@virage/contracts';
import { useCombobox } from 'downshift';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';

import { searchPlaces } from '../../api/endpoints.ts';
import { formatErrorMessage } from '../../api/errors.ts';
import { Icon } from '../../components/Icon.tsx';
import { getAddressDetails } from '../../lib/place-text.ts';

interface PlaceSearchProps {
  /** Absent until the map has loaded. */
  near?: Point;
  onSelect: (place: Place) => void;
}

export function PlaceSearch({ near, onSelect }: PlaceSearchProps) {
  const { t, i18n } = useTranslation();
  const [text, setText] = useState('');
  const [query] = useDebounce(text.trim(), SEARCH_DEBOUNCE_MS);
  // `near` is not in the key, so that moving the map to a result does not search again.
  const { data, error, isFetching, isPlaceholderData } = useQuery({
    queryKey: ['places', query, i18n.language],
    queryFn: ({ signal }) => searchPlaces(query, near!, i18n.language, signal),
    select: (results) =>
      results.toSorted((first, second) => Number(!first.isFeatured) - Number(!second.isFeatured)),
    enabled: query !== '' && near !== undefined,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const places = (query && text.trim() && data) || [];
  const canPickByEnter = places.length > 0 && query === text.trim() && !isPlaceholderData;

  const { isOpen, getInputProps, getItemProps, getLabelProps, getMenuProps } = useCombobox({
    items: places,
    selectedItem: null,
    inputValue: text,
    defaultHighlightedIndex: 0,
    // Until the results of the typed text arrive, Enter would close the list or pick an earlier query's result.
    stateReducer: (state, { type, changes }) =>
      type === useCombobox.stateChangeTypes.InputKeyDownEnter && !canPickByEnter ? state : changes,
    onSelectedItemChange({ type, selectedItem }) {
      if (selectedItem && type !== useCombobox.stateChangeTypes.InputBlur) onSelect(selectedItem);
    },
  });

  function getStatusMessage(): string | undefined {
    if (places.length > 0) return undefined;
    if (isFetching || !near || query !== text.trim()) return t('editor.search.searching');
    return error ? formatErrorMessage(error, i18n) : t('editor.search.noResults');
  }

  return (
    <div className="place-search" role="search">
      <label {...getLabelProps()}>
        <Icon name="search" />
        <span className="visually-hidden">{t('editor.search.label')}</span>
      </label>
      <input
        {...getInputProps({ onChange: (event) => setText(event.currentTarget.value) })}
        // The default highlighted item does not exist in an empty list.
        {...(places.length === 0 && { 'aria-activedescendant': undefined })}
        placeholder={t('editor.search.label')}
        maxLength={SEARCH_QUERY_MAX_LENGTH}
      />
      <div className="search-results" hidden={!isOpen || text.trim() === ''}>
        <ul {...getMenuProps()}>
          {places.map((place, index) => (
            <li
              key={place.providerId}
              className="list-row"
              {...getItemProps({ item: place, index })}
            >
              <span className="icon-tile">
                <Icon name="place" />
              </span>
              <div>
                <strong>{place.name}</strong>
                <div className="supporting-text">{getAddressDetails(place)}</div>
              </div>
            </li>
          ))}
        </ul>
        <div className="supporting-text" role="status">
          {getStatusMessage()}
        </div>
      </div>
    </div>
  );
}
