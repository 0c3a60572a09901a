import { type FavoriteKind, type NamedTarget, STORED_TEXT_MAX_LENGTH } from '@virage/contracts';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/ui/BottomSheet.tsx';
import { Button } from '../../components/ui/Button.tsx';
import { DividedRows } from '../../components/ui/DividedRows.tsx';
import { ListItem } from '../../components/ui/ListItem.tsx';
import { TextField } from '../../components/ui/TextField.tsx';
import { useTextDraft } from '../../hooks/app/useTextDraft.tsx';
import { useFavorites } from '../../hooks/favorites/useFavorites.ts';
import { formatCoordinates } from '../../lib/place-text.ts';
import { FAVORITE_ICONS, FIXED_FAVORITE_KINDS } from './favorite-labels.ts';

export function SaveFavoriteSheet({
  target,
  onClose,
}: {
  target: NamedTarget;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { favorites, findFavorite, saveFavorite, deleteFavorite } = useFavorites();
  const savedFavorite = findFavorite(target);
  const nameDraft = useTextDraft(
    `place/${formatCoordinates(target)}`,
    savedFavorite?.name || target.name,
  );

  function saveAs(kind: FavoriteKind) {
    saveFavorite(kind, target, nameDraft.text);
    nameDraft.clearDraft();
    onClose();
  }

  return (
    <BottomSheet isModal title={t('menu.favorites.saveTitle')} draft={nameDraft} onClose={onClose}>
      <TextField
        label={t('menu.favorites.name')}
        value={nameDraft.text}
        placeholder={target.name}
        maxLength={STORED_TEXT_MAX_LENGTH}
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={nameDraft.setText}
        onSubmitEditing={() => saveAs('custom')}
      />
      <Button label={t('common.save')} icon="star" onPress={() => saveAs('custom')} />
      <DividedRows>
        {FIXED_FAVORITE_KINDS.filter(
          (kind) => kind !== savedFavorite?.kind || target.entranceId !== savedFavorite.entranceId,
        ).map((kind) => {
          const address = favorites.find((favorite) => favorite.kind === kind)?.address;
          return (
            <ListItem
              key={kind}
              icon={FAVORITE_ICONS[kind]}
              title={t(`menu.favorites.saveAs.${kind}`)}
              subtitle={address && t('menu.favorites.replaces', { address })}
              onPress={() => saveAs(kind)}
            />
          );
        })}
        {savedFavorite && (
          <ListItem
            icon="trash-outline"
            isDestructive
            title={t('menu.favorites.remove')}
            onPress={() => {
              deleteFavorite(savedFavorite.id);
              onClose();
            }}
          />
        )}
      </DividedRows>
    </BottomSheet>
  );
}
