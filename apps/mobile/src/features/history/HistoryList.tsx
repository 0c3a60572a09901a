import { useNavigation } from '@react-navigation/native';
import type { HistoryCollection } from '@virage/contracts';
import type { Tone } from '@virage/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '../../components/ui/CardList.tsx';
import { ConfirmationDialog } from '../../components/ui/ConfirmationDialog.tsx';
import { EmptyListPlaceholder } from '../../components/ui/EmptyListPlaceholder.tsx';
import type { IconName } from '../../components/ui/Icon.tsx';
import { IconButton } from '../../components/ui/IconButton.tsx';
import { ListItem } from '../../components/ui/ListItem.tsx';

export interface HistoryRow {
  id: string;
  icon: IconName;
  iconTone?: Tone;
  title: string;
  subtitle?: string;
  onPress: () => void;
}

interface HistoryListProps {
  collection: HistoryCollection;
  rows: HistoryRow[];
  onDelete: (id: string) => void;
}

export function HistoryList({ collection, rows, onDelete }: HistoryListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [rowToDelete, setRowToDelete] = useState<HistoryRow>();

  return (
    <>
      <CardList
        items={rows}
        placeholder={
          <EmptyListPlaceholder
            icon={collection === 'searches' ? 'search-outline' : 'navigate-outline'}
            message={t(`menu.history.empty.${collection}`)}
            actionLabel={t('menu.history.search')}
            onAction={() => navigation.navigate('Search')}
          />
        }
        getKey={({ id }) => id}
        renderRow={(row) => (
          <ListItem
            {...row}
            action={
              <IconButton
                icon="close"
                color="supportingText"
                label={t('menu.history.deleteItem', { name: row.title })}
                onPress={() => setRowToDelete(row)}
              />
            }
          />
        )}
      />
      {rowToDelete && (
        <ConfirmationDialog
          title={t('menu.history.deleteTitle')}
          message={rowToDelete.title}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={() => {
            onDelete(rowToDelete.id);
            setRowToDelete(undefined);
          }}
          onCancel={() => setRowToDelete(undefined)}
        />
      )}
    </>
  );
}
