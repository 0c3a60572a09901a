import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/ui/Button.tsx';
import { ListItem } from '../components/ui/ListItem.tsx';
import { ScreenLayout } from '../components/ui/ScreenLayout.tsx';
import { Surface } from '../components/ui/Surface.tsx';
import { summarizeFavorites } from '../features/favorites/favorite-labels.ts';
import { MenuHeader } from '../features/menu/MenuHeader.tsx';
import { useCurrentUser } from '../hooks/account/useCurrentUser.ts';
import { useFavorites } from '../hooks/favorites/useFavorites.ts';

export function MenuScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { favorites } = useFavorites();

  return (
    <ScreenLayout isScrollable edges={['right', 'left']} header={<MenuHeader />}>
      {!user && (
        <Button
          label={t('account.signIn')}
          icon="log-in-outline"
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
      <Surface hasDividers>
        <ListItem
          icon="star-outline"
          title={t('menu.favorites.title')}
          subtitle={summarizeFavorites(favorites, t)}
          hasChevron
          onPress={() => navigation.navigate('Favorites')}
        />
        <ListItem
          icon="time-outline"
          title={t('menu.history.title')}
          subtitle={t('menu.history.summary')}
          hasChevron
          onPress={() => navigation.navigate('History')}
        />
      </Surface>
      <Surface hasDividers>
        <ListItem
          icon="options-outline"
          title={t('menu.settings.title')}
          subtitle={t('menu.settings.summary')}
          hasChevron
          onPress={() => navigation.navigate('Settings')}
        />
        <ListItem
          icon="person-outline"
          title={t('account.title')}
          hasChevron
          onPress={() => navigation.navigate('Account')}
        />
        {user?.role === 'moderator' && (
          <ListItem
            icon="shield-checkmark-outline"
            title={t('moderation.title')}
            subtitle={t('moderation.summary')}
            hasChevron
            onPress={() => navigation.navigate('Moderation')}
          />
        )}
        <ListItem
          icon="information-circle-outline"
          title={t('menu.about.title')}
          hasChevron
          onPress={() => navigation.navigate('About')}
        />
      </Surface>
    </ScreenLayout>
  );
}
