import { RADIUS, SPACING } from '@virage/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/ui/Button.tsx';
import { ScrollingRow } from '../../components/ui/ScrollingRow.tsx';

const PHRASES = [
  'clear',
  'slow',
  'standstill',
  'moving',
  'laneClosed',
  'slippery',
  'fog',
  'thanks',
] as const;

/** One tap sends a phrase. The buttons have the size for driving. */
export function QuickPhrases({
  isDisabled,
  onSend,
}: {
  isDisabled: boolean;
  onSend: (text: string) => void;
}) {
  const { t } = useTranslation();
  return (
    <ScrollingRow>
      {PHRASES.map((key) => {
        const phrase = t(`chat.phrases.${key}`);
        return (
          <Button
            key={key}
            variant="secondary"
            size="driving"
            label={phrase}
            accessibilityLabel={t('chat.sendPhrase', { phrase })}
            isDisabled={isDisabled}
            style={styles.phrase}
            onPress={() => onSend(phrase)}
          />
        );
      })}
    </ScrollingRow>
  );
}

const styles = StyleSheet.create({
  phrase: { borderRadius: RADIUS.round, paddingHorizontal: SPACING.gutter },
});
