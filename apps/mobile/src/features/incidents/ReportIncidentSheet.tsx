import { useNavigation } from '@react-navigation/native';
import {
  countCharacters,
  findTextViolation,
  INCIDENT_COMMENT_MAX_LENGTH,
  INCIDENT_TYPES,
  type IncidentType,
  normalizeUserText,
} from '@virage/contracts';
import { SPACING } from '@virage/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/ui/Button.tsx';
import { MaxFontScaleContext } from '../../components/ui/font-scale.ts';
import { Notice } from '../../components/ui/Notice.tsx';
import { TextField } from '../../components/ui/TextField.tsx';
import { TileGrid } from '../../components/ui/TileGrid.tsx';
import { Typography } from '../../components/ui/Typography.tsx';
import { useCurrentUser } from '../../hooks/account/useCurrentUser.ts';
import { useErrorMessage } from '../../hooks/app/useErrorMessage.ts';
import {
  useQueuedReportCount,
  useReportComment,
  useReportSheet,
  useReportSubmission,
} from '../../hooks/incidents/useIncidentReport.ts';
import { DrivingSheet } from '../guidance/DrivingSheet.tsx';
import { INCIDENT_ICONS, INCIDENT_TONES } from './incident-icons.ts';

const COMMENT_LIMITS = { minLength: 0, maxLength: INCIDENT_COMMENT_MAX_LENGTH };

/** The six types fit without scrolling on the smallest phone. */
const MAX_HEIGHT_FRACTION = 0.63;

export function ReportIncidentSheet() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const user = useCurrentUser();
  const { draft, closeSheet } = useReportSheet();
  const submission = useReportSubmission();
  const queuedCount = useQueuedReportCount();
  const commentDraft = useReportComment();
  const [isCommentOpen, setIsCommentOpen] = useState(false);
  // A kept comment may be about an earlier incident, so it is sent only while it is in view.
  const comment = isCommentOpen ? commentDraft.text : '';
  const commentViolation = findTextViolation(comment, COMMENT_LIMITS);

  function submitReport(type: IncidentType) {
    if (draft)
      submission.mutate({ ...draft, type, comment: normalizeUserText(comment) || undefined });
  }

  if (!user) {
    return (
      <DrivingSheet
        title={t('incidents.report.title')}
        onClose={closeSheet}
        footer={
          <Button label={t('account.signIn')} onPress={() => navigation.navigate('SignIn')} />
        }
      >
        <Typography color="supportingText">{t('incidents.report.signInPrompt')}</Typography>
      </DrivingSheet>
    );
  }
  if (!draft) {
    return (
      <DrivingSheet title={t('incidents.report.title')} onClose={closeSheet}>
        <Notice icon="locate-outline" message={t('incidents.report.noPosition')} />
      </DrivingSheet>
    );
  }
  return (
    <DrivingSheet
      title={t('incidents.report.title')}
      subtitle={isCommentOpen ? t('incidents.report.commentHint') : undefined}
      maxHeightFraction={MAX_HEIGHT_FRACTION}
      // Only a modal sheet moves above the keyboard.
      isModal={isCommentOpen}
      draft={isCommentOpen ? commentDraft : undefined}
      onClose={closeSheet}
    >
      {submission.isError && (
        <Notice
          icon="alert-circle-outline"
          tone="error"
          message={getErrorMessage(submission.error)}
        />
      )}
      {queuedCount > 0 && (
        <Notice
          icon="cloud-upload-outline"
          message={t('incidents.report.queuedCount', { count: queuedCount })}
        />
      )}
      {isCommentOpen && (
        <TextField
          autoFocus
          label={t('incidents.report.comment')}
          value={comment}
          returnKeyType="done"
          errorText={commentViolation && t(`common.errors.${commentViolation}`)}
          trailing={
            <Typography variant="footnote" color="supportingText" style={styles.counter}>
              {countCharacters(comment)}/{INCIDENT_COMMENT_MAX_LENGTH}
            </Typography>
          }
          onChangeText={commentDraft.setText}
        />
      )}
      {/* Larger labels would make two columns, and the driver would have to scroll to a type. */}
      <MaxFontScaleContext value={1}>
        <TileGrid
          tiles={INCIDENT_TYPES.map((type) => ({
            value: type,
            icon: INCIDENT_ICONS[type],
            tone: INCIDENT_TONES[type],
            label: t(`incidents.types.${type}`),
          }))}
          isDisabled={submission.isPending || commentViolation !== undefined}
          onSelect={submitReport}
        />
      </MaxFontScaleContext>
      {!isCommentOpen && (
        <Button
          label={t(
            commentDraft.hasUnsavedText
              ? 'incidents.report.continueComment'
              : 'incidents.report.addComment',
          )}
          icon="create-outline"
          variant="text"
          onPress={() => setIsCommentOpen(true)}
        />
      )}
    </DrivingSheet>
  );
}

const styles = StyleSheet.create({ counter: { paddingRight: SPACING.sm } });
