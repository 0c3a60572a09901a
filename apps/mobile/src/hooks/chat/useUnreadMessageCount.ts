import { useChatChannels } from './useChatChannels.ts';

export function useUnreadMessageCount(): number {
  const { channels = [] } = useChatChannels();
  return channels.reduce((sum, { unreadCount }) => sum + unreadCount, 0);
}
