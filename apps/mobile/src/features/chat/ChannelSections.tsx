import { useNavigation } from '@react-navigation/native';
import { SPACING } from '@virage/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/ui/Badge.tsx';
import { IconTile } from '../../components/ui/IconTile.tsx';
import { Section } from '../../components/ui/Section.tsx';
import { Touchable } from '../../components/ui/Touchable.tsx';
import { Typography } from '../../components/ui/Typography.tsx';
import { useIsLargeText } from '../../components/ui/useIsLargeText.ts';
import { useCurrentUser } from '../../hooks/account/useCurrentUser.ts';
import { useCurrentTimeMs } from '../../hooks/app/useCurrentTimeMs.ts';
import type { ChannelSummary } from '../../hooks/chat/useChatChannels.ts';
import { AGE_REFRESH_INTERVAL_MS, formatShortAge } from '../../lib/format-short-age.ts';

const CHANNEL_KINDS = ['corridor', 'region'] as const;

export function ChannelSections({ channels }: { channels: ChannelSummary[] }) {
  const { t } = useTranslation();
  const nowMs = useCurrentTimeMs(AGE_REFRESH_INTERVAL_MS);
  return CHANNEL_KINDS.map((kind) => {
    const rows = channels
      .filter((channel) => channel.kind === kind)
      .map((channel) => <ChannelRow key={channel.id} channel={channel} nowMs={nowMs} />);
    return (
      rows.length > 0 && (
        <Section key={kind} title={t(`chat.kinds.${kind}`)}>
          {rows}
        </Section>
      )
    );
  });
}

function ChannelRow({ channel, nowMs }: { channel: ChannelSummary; nowMs: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const user = useCurrentUser();
  const { id, kind, name, lastMessage, unreadCount } = channel;
  const author = lastMessage?.authorId === user?.id ? t('chat.you') : lastMessage?.authorNickname;
  const preview = lastMessage
    ? t('chat.preview', { author, text: lastMessage.text })
    : lastMessage === null && t('chat.noMessages');
  const unreadText = unreadCount > 0 && t('chat.unread', { count: unreadCount });
  const age = lastMessage && formatShortAge(lastMessage.createdAt, nowMs, t);

  return (
    <Touchable
      aria-label={[name, preview, unreadText || age].filter(Boolean).join(', ')}
      style={styles.row}
      onPress={() => navigation.navigate('Channel', { channel: { id, kind, name } })}
    >
      {!isLargeText && (
        <IconTile icon={kind === 'corridor' ? 'navigate-outline' : 'business-outline'} />
      )}
      <View style={styles.text}>
        <Typography numberOfLines={2} weight={unreadText ? 'medium' : 'regular'}>
          {name}
        </Typography>
        {!!preview && (
          <Typography variant="detail" color="supportingText" numberOfLines={2}>
            {preview}
          </Typography>
        )}
      </View>
      {unreadText ? (
        <Badge tone="accent" label={String(unreadCount)} />
      ) : (
        lastMessage && (
          <Typography variant="detail" color="supportingText">
            {age}
          </Typography>
        )
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm },
  text: { flex: 1 },
});
