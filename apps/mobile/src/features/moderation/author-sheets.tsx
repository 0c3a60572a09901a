import type { UserSummary } from '@virage/contracts';
import type { TFunction } from 'i18next';

import type { SheetProps } from '../../components/ui/SheetPanel.tsx';
import { BanOptions } from './BanOptions.tsx';
import { BulkActionConfirmation } from './BulkActionConfirmation.tsx';

export type AuthorAction = 'ban' | 'hide_all' | 'revert_all';

/**
 * Returns the title and content of a sheet, so that an open sheet can turn into it. iOS does not
 * present one modal while it dismisses another.
 */
export function getAuthorSheetProps(
  action: AuthorAction,
  author: UserSummary,
  onClose: () => void,
  t: TFunction,
): SheetProps {
  return action === 'ban'
    ? {
        onClose,
        title: t('moderation.banTitle', { nickname: author.nickname }),
        children: <BanOptions author={author} onClose={onClose} />,
      }
    : {
        onClose,
        title: t(`moderation.bulk.${action}.label`),
        subtitle: author.nickname,
        children: <BulkActionConfirmation type={action} author={author} onClose={onClose} />,
      };
}
