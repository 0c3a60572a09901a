import type { User } from '@virage/contracts';
import { MAX_TITLE_FONT_SCALE, RADIUS, SPACING, TOUCH_TARGET } from '@virage/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/ui/Badge.tsx';
import { BottomSheet } from '../../components/ui/BottomSheet.tsx';
import { ListItem } from '../../components/ui/ListItem.tsx';
import { NavigationHeader } from '../../components/ui/NavigationHeader.tsx';
import { ScreenLayout } from '../../components/ui/ScreenLayout.tsx';
import { Surface } from '../../components/ui/Surface.tsx';
import { Typography } from '../../components/ui/Typography.tsx';
import { useManualSync } from '../../hooks/account/useAccountMutations.ts';
import { useSyncStatus } from '../../hooks/account/useSyncStatus.ts';
import { useTextDraft } from '../../hooks/app/useTextDraft.tsx';
import { createStylesHook } from '../../hooks/theme/useTheme.ts';
import { BlockedUsersSection } from '../chat/BlockedUsersSection.tsx';
import { BanNotice } from './BanNotice.tsx';
import { DeleteAccountRow } from './DeleteAccountRow.tsx';
import { addEmailBreakPoint } from './email-text.ts';
import { NicknameForm } from './NicknameForm.tsx';
import { SignOutRow } from './SignOutRow.tsx';

export function AccountProfile({ user }: { user: User }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const syncStatus = useSyncStatus();
  const manualSync = useManualSync();
  const [isRenaming, setIsRenaming] = useState(false);
  const nicknameDraft = useTextDraft('nickname', user.nickname);
  const [initial] = user.nickname.toUpperCase();

  return (
    <ScreenLayout isScrollable header={<NavigationHeader title={t('account.title')} />}>
      <View style={styles.identity}>
        <View aria-hidden style={styles.avatar}>
          <Typography variant="headline" color="selectionForeground" maxFontSizeMultiplier={1}>
            {initial}
          </Typography>
        </View>
        <Typography
          variant="title"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          style={styles.line}
        >
          {user.nickname}
        </Typography>
        <Typography variant="detail" color="supportingText" align="center" style={styles.line}>
          {addEmailBreakPoint(user.email)}
        </Typography>
        {user.role === 'moderator' && <Badge tone="accent" label={t('account.moderator')} />}
      </View>
      <BanNotice />
      <Surface hasDividers>
        <ListItem
          icon="create-outline"
          title={t('account.changeNickname')}
          hasChevron
          onPress={() => setIsRenaming(true)}
        />
        <ListItem
          icon="sync-outline"
          iconTone={syncStatus.tone === 'warning' ? 'warning' : 'accent'}
          title={t('account.syncNow')}
          subtitle={manualSync.isPending ? t('account.sync.syncing') : syncStatus.text}
          onPress={() => manualSync.mutate()}
        />
      </Surface>
      <BlockedUsersSection />
      <Surface hasDividers>
        <SignOutRow />
        <DeleteAccountRow />
      </Surface>
      {isRenaming && (
        <BottomSheet
          isModal
          title={t('account.changeNickname')}
          draft={nicknameDraft}
          onClose={() => setIsRenaming(false)}
        >
          <NicknameForm draft={nicknameDraft} onSaved={() => setIsRenaming(false)} />
        </BottomSheet>
      )}
    </ScreenLayout>
  );
}

const useStyles = createStylesHook((colors) => ({
  identity: { alignItems: 'center', gap: SPACING.xxs },
  line: { maxWidth: '100%' },
  avatar: {
    width: TOUCH_TARGET.go,
    height: TOUCH_TARGET.go,
    marginBottom: SPACING.xxs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.selectionBackground,
  },
}));
