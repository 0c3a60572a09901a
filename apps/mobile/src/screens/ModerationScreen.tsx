import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyListPlaceholder } from '../components/ui/EmptyListPlaceholder.tsx';
import { NavigationHeader } from '../components/ui/NavigationHeader.tsx';
import { ScreenLayout } from '../components/ui/ScreenLayout.tsx';
import { SegmentedControl } from '../components/ui/SegmentedControl.tsx';
import { BansTab } from '../features/moderation/BansTab.tsx';
import { EntranceEditsTab } from '../features/moderation/EntranceEditsTab.tsx';
import { LogTab } from '../features/moderation/LogTab.tsx';
import { QueueTab } from '../features/moderation/QueueTab.tsx';
import { useCurrentUser } from '../hooks/account/useCurrentUser.ts';

const TAB_NAMES = ['queue', 'edits', 'bans', 'log'] as const;
const TABS = { queue: QueueTab, edits: EntranceEditsTab, bans: BansTab, log: LogTab };

export function ModerationScreen() {
  const { t } = useTranslation();
  const isModerator = useCurrentUser()?.role === 'moderator';
  const [tabName, setTabName] = useState<keyof typeof TABS>('queue');
  const SelectedTab = TABS[tabName];

  return (
    <ScreenLayout isScrollable header={<NavigationHeader title={t('moderation.title')} />}>
      {isModerator ? (
        <>
          <SegmentedControl
            role="tab"
            label={t('moderation.title')}
            options={TAB_NAMES}
            value={tabName}
            getOptionLabel={(name) => t(`moderation.tabs.${name}`)}
            onChange={setTabName}
          />
          <SelectedTab />
        </>
      ) : (
        <EmptyListPlaceholder icon="lock-closed-outline" message={t('common.errors.FORBIDDEN')} />
      )}
    </ScreenLayout>
  );
}
