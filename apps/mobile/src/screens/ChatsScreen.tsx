import { SPACING } from '@virage/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ScreenLayout } from '../components/ui/ScreenLayout.tsx';
import { Typography } from '../components/ui/Typography.tsx';
import { BanNotice } from '../features/account/BanNotice.tsx';
import { ChannelSections } from '../features/chat/ChannelSections.tsx';
import { ChannelsPlaceholder } from '../features/chat/ChannelsPlaceholder.tsx';
import { ChatConnectionNotice } from '../features/chat/ChatConnectionNotice.tsx';
import { useChatChannels } from '../hooks/chat/useChatChannels.ts';

export function ChatsScreen() {
  const { t } = useTranslation();
  const { channels } = useChatChannels();
  const header = (
    <Typography role="heading" variant="title" style={styles.title}>
      {t('chat.title')}
    </Typography>
  );

  return (
    <ScreenLayout isScrollable edges={['top', 'right', 'left']} header={header}>
      <BanNotice />
      {channels?.length ? (
        <>
          <ChatConnectionNotice />
          <ChannelSections channels={channels} />
        </>
      ) : (
        <ChannelsPlaceholder />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md },
});
