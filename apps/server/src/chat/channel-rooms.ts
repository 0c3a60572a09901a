const CHANNEL_ROOM_PREFIX = 'channel:';

export function getChannelRoom(channelId: string): string {
  return CHANNEL_ROOM_PREFIX + channelId;
}

export function isChannelRoom(room: string): boolean {
  return room.startsWith(CHANNEL_ROOM_PREFIX);
}
