export const CHAT_QUERY_KEY = ['chat'];

/** Cached across restarts, and fetched by the chat services rather than by the views that read it. */
export const SERVICE_OWNED_QUERY = {
  meta: { isPersisted: true },
  gcTime: Infinity,
  enabled: false,
  retry: false,
};

export const BLOCKED_USERS_QUERY = {
  queryKey: [...CHAT_QUERY_KEY, 'blocks'],
  meta: { isPersisted: true },
  staleTime: 300_000,
};

export const CHAT_RETRY_DELAY_MS = 10_000;
