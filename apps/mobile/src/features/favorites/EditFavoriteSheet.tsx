import { useNavigation } from '@react-navigation/native';
import { type Favorite, normalizeUserText, STORED_TEXT_MAX_LENGTH } from '@virage/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/ui/BottomSheet.tsx';
import { Button } from '../../components/ui/Button.tsx';
import { DividedRows } from '../../components/ui/DividedRows.tsx';
import { ListItem } from '../../components/ui/ListItem.tsx';
import { TextField } from '../../components/ui/TextField.tsx';
import { useTextDraft } from '../../hooks/app/useTextDraft.tsx';
import { useFavorites } from '../../hooks/favorites/useFavorites.ts';
import { useTripActions } from '../../hooks/trip/useTripActions.ts';
import { getAddressDetail } from '../../lib/place-text.ts';
import { getFavoriteName, toFavoriteTarget } from './favorite-labels.ts';

export function EditFavoriteSheet({
  favorite,
  onClose,
}: {
  favorite: Favorite;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { renameFavorite, deleteFavorite } = useFavorites();
  const { previewRoute } = useTripActions();
  const savedName = getFavoriteName(favorite, t);
  const [step, setStep] = useState<'actions' | 'rename' | 'delete'>('actions');
  const nameDraft = useTextDraft(`favorite/${favorite.id}`, savedName);
  const isNameBlank = !normalizeUserText(nameDraft.text);

  const closeAndRun = (action: () => void) => () => {
    onClose();
    action();
  };
  const saveName = closeAndRun(() => {
    renameFavorite(favorite, nameDraft.text);
    nameDraft.clearDraft();
  });

  // Every step returns the same sheet: iOS does not present one modal while it dismisses another.
  if (step === 'delete') {
    return (
      <BottomSheet
        isModal
        title={t('menu.favorites.deleteTitle', { name: savedName })}
        subtitle={getAddressDetail(favorite)}
        onClose={onClose}
      >
        <Button
          variant="destructive"
          size="driving"
          label={t('common.delete')}
          onPress={closeAndRun(() => deleteFavorite(favorite.id))}
        />
        <Button variant="secondary" size="driving" label={t('common.cancel')} onPress={onClose} />
      </BottomSheet>
    );
  }
  if (step === 'rename') {
    return (
      <BottomSheet
        isModal
        title={t('menu.favorites.rename')}
        draft={nameDraft}
        onClose={onClose}
        footer={<Button label={t('common.save')} isDisabled={isNameBlank} onPress={saveName} />}
      >
        <TextField
          label={t('menu.favorites.name')}
          value={nameDraft.text}
          errorText={isNameBlank ? t('menu.favorites.nameRequired') : undefined}
          maxLength={STORED_TEXT_MAX_LENGTH}
          autoFocus
          selectTextOnFocus
          returnKeyType="done"
          onChangeText={nameDraft.setText}
          onSubmitEditing={isNameBlank ? undefined : saveName}
        />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet isModal title={savedName} subtitle={getAddressDetail(favorite)} onClose={onClose}>
      <DividedRows>
        <ListItem
          icon="navigate-outline"
          title={t('menu.favorites.route')}
          onPress={closeAndRun(() => previewRoute(toFavoriteTarget(favorite, t)))}
        />
        <ListItem
          icon="create-outline"
          title={t('menu.favorites.rename')}
          onPress={() => setStep('rename')}
        />
        {favorite.kind !== 'custom' && (
          <ListItem
            icon="location-outline"
            title={t('menu.favorites.changeAddress')}
            onPress={closeAndRun(() => navigation.navigate('Search', { purpose: favorite.kind }))}
          />
        )}
        <ListItem
          icon="trash-outline"
          isDestructive
          title={t('common.delete')}
          onPress={() => setStep('delete')}
        />
      </DividedRows>
    </BottomSheet>
  );
}
