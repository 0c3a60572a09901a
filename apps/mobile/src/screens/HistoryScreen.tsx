import { type HistoryCollection, historyCollectionSchema } from '@virage/contracts';
import { SPACING } from '@virage/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../components/ui/Button.tsx';
import { ConfirmationDialog } from '../components/ui/ConfirmationDialog.tsx';
import { NavigationHeader } from '../components/ui/NavigationHeader.tsx';
import { ScreenLayout } from '../components/ui/ScreenLayout.tsx';
import { SegmentedControl } from '../components/ui/SegmentedControl.tsx';
import { RouteHistoryTab } from '../features/history/RouteHistoryTab.tsx';
import { SearchHistoryTab } from '../features/history/SearchHistoryTab.tsx';
import { useRouteHistory } from '../hooks/history/useRouteHistory.ts';
import { useSearchHistory } from '../hooks/history/useSearchHistory.ts';

export function HistoryScreen() {
  const { t } = useTranslation();
  const { searches, clearSearches } = useSearchHistory();
  const { routes, clearRoutes } = useRouteHistory();
  const [collection, setCollection] = useState<HistoryCollection>('searches');
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const [items, clearItems] =
    collection === 'searches' ? [searches, clearSearches] : [routes, clearRoutes];

  const clearButton = items.length > 0 && (
    <Button
      variant="text"
      label={t('menu.history.clearAll')}
      onPress={() => setIsConfirmingClear(true)}
    />
  );

  return (
    <ScreenLayout
      header={<NavigationHeader title={t('menu.history.title')} trailing={clearButton} />}
    >
      <View style={styles.tabs}>
        <SegmentedControl
          role="tab"
          label={t('menu.history.title')}
          options={historyCollectionSchema.options}
          value={collection}
          getOptionLabel={(option) => t(`menu.history.tabs.${option}`)}
          onChange={setCollection}
        />
      </View>
      {collection === 'searches' ? <SearchHistoryTab /> : <RouteHistoryTab />}
      {isConfirmingClear && (
        <ConfirmationDialog
          title={t(`menu.history.clearTitle.${collection}`)}
          message={t('menu.history.clearMessage')}
          confirmLabel={t('menu.history.clearConfirm')}
          isDestructive
          onConfirm={() => {
            clearItems();
            setIsConfirmingClear(false);
          }}
          onCancel={() => setIsConfirmingClear(false)}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.xs },
});
