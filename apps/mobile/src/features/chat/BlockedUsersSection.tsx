import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui/Button.tsx';
import { ListItem } from '../../components/ui/ListItem.tsx';
import { Section } from '../../components/ui/Section.tsx';
import { useBlockedUsers, useUserBlocking } from '../../hooks/chat/useBlockedUsers.ts';

/** Draws nothing while nobody is blocked. */
export function BlockedUsersSection() {
  const { t } = useTranslation();
  const blockedUsers = useBlockedUsers();
  const setUserBlocked = useUserBlocking();
  if (blockedUsers.length === 0) return null;
  return (
    <Section title={t('chat.blockedDrivers')}>
      {blockedUsers.map((user) => (
        <ListItem
          key={user.id}
          icon="person-remove-outline"
          iconTone="neutral"
          title={user.nickname}
          trailing={
            <Button
              variant="text"
              label={t('chat.unblock')}
              accessibilityLabel={t('chat.unblockUser', { nickname: user.nickname })}
              onPress={() => setUserBlocked({ userId: user.id, isBlocked: false })}
            />
          }
        />
      ))}
    </Section>
  );
}
