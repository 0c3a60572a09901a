import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyListPlaceholder } from '../../components/ui/EmptyListPlaceholder.tsx';
import { ErrorMessage } from '../../components/ui/ErrorMessage.tsx';
import { LoadingPlaceholder } from '../../components/ui/LoadingPlaceholder.tsx';
import { Surface } from '../../components/ui/Surface.tsx';
import { useCurrentUser } from '../../hooks/account/useCurrentUser.ts';
import { useChatChannels } from '../../hooks/chat/useChatChannels.ts';

/** Says why there is no channel to show: signed out, loading, failed, or none in the area. */
export function ChannelsPlaceholder() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { channels, error, isFetching, refetch } = useChatChannels();

  if (!user) {
    return (
      <EmptyListPlaceholder
        icon="chatbubbles-outline"
        message={t('chat.signInPrompt')}
        actionLabel={t('account.signIn')}
        onAction={() => navigation.navigate('SignIn')}
      />
    );
  }
  if (error && !isFetching) return <ErrorMessage error={error} onRetry={refetch} />;
  if (!channels || isFetching)
    return (
      <Surface hasDividers>
        <LoadingPlaceholder />
      </Surface>
    );
  return (
    <EmptyListPlaceholder
      icon="chatbubbles-outline"
      message={t('chat.noChannels')}
      actionLabel={t('chat.showMap')}
      onAction={() => navigation.navigate('Tabs', { screen: 'Map' }, { pop: true })}
    />
  );
}
