import type { ChatMessage } from '@virage/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/ui/BottomSheet.tsx';
import { DividedRows } from '../../components/ui/DividedRows.tsx';
import { ListItem } from '../../components/ui/ListItem.tsx';
import { Typography } from '../../components/ui/Typography.tsx';
import { useCurrentUser } from '../../hooks/account/useCurrentUser.ts';
import { useUserBlocking } from '../../hooks/chat/useBlockedUsers.ts';
import { useFlagging, useModerationAction } from '../../hooks/moderation/useModeration.ts';
import { type AuthorAction, getAuthorSheetProps } from '../moderation/author-sheets.tsx';

export function MessageActionsSheet({
  message,
  onClose,
}: {
  message: ChatMessage;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const isModerator = useCurrentUser()?.role === 'moderator';
  const flagTarget = useFlagging();
  const setUserBlocked = useUserBlocking();
  const { performAction } = useModerationAction();
  const [authorAction, setAuthorAction] = useState<AuthorAction>();
  const target = { kind: 'message', id: message.id } as const;
  const author = { id: message.authorId, nickname: message.authorNickname };

  const runAndClose = (action: () => void) => () => {
    action();
    onClose();
  };

  if (authorAction) {
    return <BottomSheet isModal {...getAuthorSheetProps(authorAction, author, onClose, t)} />;
  }
  return (
    <BottomSheet isModal title={author.nickname} onClose={onClose}>
      <Typography color="supportingText" numberOfLines={3}>
        {message.text}
      </Typography>
      <DividedRows>
        <ListItem
          icon="flag-outline"
          title={t('moderation.flag.message')}
          subtitle={t('moderation.flagNote')}
          onPress={runAndClose(() => flagTarget(target))}
        />
        <ListItem
          icon="person-remove-outline"
          title={t('chat.block', { nickname: author.nickname })}
          subtitle={t('chat.blockNote')}
          onPress={runAndClose(() => setUserBlocked({ userId: author.id, isBlocked: true }))}
        />
        {isModerator && [
          <ListItem
            key="hide"
            icon="eye-off-outline"
            isDestructive
            title={t('moderation.hideTarget.message')}
            onPress={runAndClose(() => performAction({ type: 'hide', target }))}
          />,
          <ListItem
            key="hide_all"
            icon="layers-outline"
            isDestructive
            title={t('moderation.bulk.hide_all.label')}
            onPress={() => setAuthorAction('hide_all')}
          />,
          <ListItem
            key="ban"
            icon="ban-outline"
            isDestructive
            title={t('moderation.ban')}
            onPress={() => setAuthorAction('ban')}
          />,
        ]}
      </DividedRows>
    </BottomSheet>
  );
}
