import { type RouteProp, useRoute } from '@react-navigation/native';
import { SPACING } from '@virage/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Divider } from '../components/ui/Divider.tsx';
import { NavigationHeader } from '../components/ui/NavigationHeader.tsx';
import { Notice } from '../components/ui/Notice.tsx';
import { ScreenLayout } from '../components/ui/ScreenLayout.tsx';
import { ChannelsPlaceholder } from '../features/chat/ChannelsPlaceholder.tsx';
import { Composer } from '../features/chat/Composer.tsx';
import { MessageList } from '../features/chat/MessageList.tsx';
import { NextManeuverBar } from '../features/chat/NextManeuverBar.tsx';
import { useCurrentUser } from '../hooks/account/useCurrentUser.ts';
import { useCorridorChannel } from '../hooks/chat/useCorridorChannel.ts';
import { createStylesHook } from '../hooks/theme/useTheme.ts';
import type { RootStackParamList } from '../navigation/param-lists.ts';

/** Without a `channel` parameter, it opens the chat of the road being driven. */
export function ChannelScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { params } = useRoute<RouteProp<RootStackParamList, 'Channel'>>();
  const user = useCurrentUser();
  const { channel: roadChannel } = useCorridorChannel();
  // The channel changes only on request, so that a message never goes to a chat that the driver did not choose.
  const [channel, setChannel] = useState(params?.channel);
  if (!channel && roadChannel) setChannel(roadChannel);

  if (!user || !channel) {
    return (
      <ScreenLayout isScrollable header={<NavigationHeader title={t('chat.title')} />}>
        <ChannelsPlaceholder />
      </ScreenLayout>
    );
  }

  const followsRoad = channel.kind === 'corridor' || !params;
  return (
    <ScreenLayout
      edges={['top', 'right', 'left']}
      header={<NavigationHeader title={channel.name} subtitle={t(`chat.kinds.${channel.kind}`)} />}
    >
      <NextManeuverBar />
      {followsRoad && roadChannel?.kind === 'corridor' && roadChannel.id !== channel.id && (
        <View style={styles.notice}>
          <Notice
            icon="navigate-outline"
            tone="accent"
            message={t(
              roadChannel.name === channel.name ? 'chat.nextStretch' : 'chat.corridorChanged',
              { name: roadChannel.name },
            )}
            actionLabel={t('chat.switchChannel')}
            onAction={() => setChannel(roadChannel)}
          />
        </View>
      )}
      <View key={channel.id} style={styles.conversation}>
        <Divider />
        <MessageList channelId={channel.id} />
        <Composer channelId={channel.id} />
      </View>
      <View style={[styles.bottomInset, { height: insets.bottom }]} />
    </ScreenLayout>
  );
}

const useStyles = createStylesHook((colors) => ({
  notice: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.xs },
  conversation: { flex: 1 },
  bottomInset: { backgroundColor: colors.cardBackground },
}));
