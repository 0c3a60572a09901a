import type { ChatMessage, MessagePage, MessageRemoval } from '@virage/contracts';

/** Adds a message at its position by id, unless it is older than the page's range. */
export function insertMessage(page: MessagePage, message: ChatMessage): MessagePage {
  const messageId = Number(message.id);
  const earlier = page.messages.filter(({ id }) => Number(id) < messageId);
  const later = page.messages.filter(({ id }) => Number(id) > messageId);
  const isBeforeRange =
    page.hasOlderMessages && later.length > 0 && later.length === page.messages.length;
  return isBeforeRange || message.hidden
    ? page
    : { ...page, messages: [...earlier, message, ...later] };
}

export function removeMessages(page: MessagePage, removal: MessageRemoval): MessagePage {
  const messages = page.messages.filter(({ id, authorId }) =>
    'messageId' in removal ? id !== removal.messageId : authorId !== removal.authorId,
  );
  return { ...page, messages };
}

export function prependPage(page: MessagePage, olderPage: MessagePage): MessagePage {
  const oldestId = Number(page.messages[0]?.id ?? Infinity);
  const olderMessages = olderPage.messages.filter(({ id }) => Number(id) < oldestId);
  return { ...olderPage, messages: [...olderMessages, ...page.messages] };
}

export function trimPage(page: MessagePage, maxCount: number): MessagePage {
  return page.messages.length > maxCount
    ? { messages: page.messages.slice(-maxCount), hasOlderMessages: true }
    : page;
}
