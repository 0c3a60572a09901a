import { useNavigation } from '@react-navigation/native';

import { useChatChannels } from './useChatChannels.ts';

/** The chat of the road being driven, or of the nearest town where the road has none. */
export function useCorridorChannel() {
  const navigation = useNavigation();
  const { channels } = useChatChannels();
  const channel = channels?.find(({ kind }) => kind === 'corridor') ?? channels?.[0];
  return {
    channel,
    name: channel?.name,
    unreadCount: channel?.unreadCount ?? 0,
    openChannel: () => navigation.navigate('Channel'),
  };
}
