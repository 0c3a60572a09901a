import type { ModerationAction } from '@virage/contracts';
import type { TFunction } from 'i18next';

export function formatModerationResult(action: ModerationAction, t: TFunction): string {
  return 'target' in action
    ? t(`moderation.results.${action.type}.${action.target.kind}`)
    : t(`moderation.results.${action.type}`);
}
