import { CHAT_MESSAGE_MAX_LENGTH, countCharacters } from '@virage/contracts';
import { BORDER_WIDTH, SPACING } from '@virage/theme';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, useWindowDimensions, View } from 'react-native';

import { ConfirmationDialog } from '../../components/ui/ConfirmationDialog.tsx';
import { IconButton } from '../../components/ui/IconButton.tsx';
import { TextField } from '../../components/ui/TextField.tsx';
import { Typography } from '../../components/ui/Typography.tsx';
import { useBanEndMs } from '../../hooks/account/useBanEndMs.ts';
import { useComposer } from '../../hooks/chat/useComposer.ts';
import { useIsChatConnected } from '../../hooks/chat/useIsChatConnected.ts';
import { usePassengerCheck } from '../../hooks/chat/usePassengerCheck.ts';
import { createStylesHook } from '../../hooks/theme/useTheme.ts';
import { BanNotice } from '../account/BanNotice.tsx';
import { ChatConnectionNotice } from './ChatConnectionNotice.tsx';
import { QuickPhrases } from './QuickPhrases.tsx';
import { SendFailureNotice } from './SendFailureNotice.tsx';

/** Both hold at font scale 1. */
const MAX_LINE_COUNT = 4;
const CHARACTERS_PER_LINE = 22;
/** The character count is shown from this length on. */
const COUNTER_MIN_LENGTH = 0.8 * CHAT_MESSAGE_MAX_LENGTH;

export function Composer({ channelId }: { channelId: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isConnected = useIsChatConnected();
  const isBanned = useBanEndMs() !== undefined;
  const { draft, changeDraft, sendText, isSending, error } = useComposer(channelId);
  const { isCheckRequired, passCheck } = usePassengerCheck();
  const [passengerStep, setPassengerStep] = useState<'asking' | 'confirmed'>();
  const inputRef = useRef<TextInput>(null);
  const characterCount = countCharacters(draft);
  const { fontScale } = useWindowDimensions();
  const lineCount = Math.min(
    Math.ceil(MAX_LINE_COUNT / fontScale),
    draft.split('\n').length + Math.floor((draft.length * fontScale) / CHARACTERS_PER_LINE),
  );
  const canSend = isConnected && !isSending && characterCount > 0;

  // The field can take the focus only once the dialog has closed.
  useEffect(() => {
    if (passengerStep === 'confirmed') inputRef.current?.focus();
  }, [passengerStep]);

  function sendDraft() {
    if (canSend) sendText(draft);
  }

  function checkPassenger() {
    if (!isCheckRequired) return;
    inputRef.current?.blur();
    setPassengerStep('asking');
  }

  if (isBanned)
    return (
      <View style={styles.composer}>
        <BanNotice />
      </View>
    );
  return (
    <View style={styles.composer}>
      <ChatConnectionNotice />
      {!!error && <SendFailureNotice error={error} />}
      {isConnected && (!draft || isCheckRequired) && (
        <QuickPhrases isDisabled={isSending} onSend={sendText} />
      )}
      {characterCount >= COUNTER_MIN_LENGTH && (
        <Typography
          variant="footnote"
          align="right"
          color={characterCount > CHAT_MESSAGE_MAX_LENGTH ? 'errorForeground' : 'supportingText'}
        >
          {`${characterCount} / ${CHAT_MESSAGE_MAX_LENGTH}`}
        </Typography>
      )}
      <View style={styles.inputRow}>
        <View style={styles.field}>
          <TextField
            ref={inputRef}
            label={t('chat.message')}
            isLabelHidden
            placeholder={t('chat.placeholder')}
            value={draft}
            readOnly={!isConnected}
            multiline
            returnKeyType="send"
            submitBehavior="submit"
            numberOfLines={lineCount}
            onChangeText={changeDraft}
            onFocus={checkPassenger}
            onSubmitEditing={sendDraft}
          />
        </View>
        <IconButton
          icon="arrow-up"
          variant="primary"
          size="driving"
          label={t('chat.send')}
          isDisabled={!canSend}
          onPress={sendDraft}
        />
      </View>
      {passengerStep === 'asking' && (
        <ConfirmationDialog
          title={t('chat.passenger.title')}
          message={t('chat.passenger.message')}
          confirmLabel={t('chat.passenger.confirm')}
          cancelLabel={t('chat.passenger.cancel')}
          onConfirm={() => {
            passCheck();
            setPassengerStep('confirmed');
          }}
          onCancel={() => setPassengerStep(undefined)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  composer: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
    borderTopWidth: BORDER_WIDTH.hairline,
    borderColor: colors.dividerLine,
    backgroundColor: colors.cardBackground,
  },
  inputRow: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  field: { flex: 1 },
}));
