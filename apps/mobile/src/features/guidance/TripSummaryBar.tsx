import { DENSE_MAX_FONT_SCALE, SPACING } from '@virage/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/ui/Button.tsx';
import { Icon } from '../../components/ui/Icon.tsx';
import { Touchable } from '../../components/ui/Touchable.tsx';
import { useIsLandscape } from '../../components/ui/useIsLandscape.ts';
import { useRouteProgress } from '../../hooks/guidance/useRouteProgress.ts';
import { useLanguage, useSetting } from '../../hooks/settings/useSettings.ts';
import { BottomPanel } from './BottomPanel.tsx';
import { getRemainingFigures } from './trip-figures.ts';
import { TripFigure } from './TripFigure.tsx';

interface TripSummaryBarProps {
  onOpenMenu: () => void;
  onEnd: () => void;
}

export function TripSummaryBar({ onOpenMenu, onEnd }: TripSummaryBarProps) {
  const { t } = useTranslation();
  const textFormat = { t, language: useLanguage(), units: useSetting('units') };
  const isLandscape = useIsLandscape();
  const progress = useRouteProgress();
  const figures = progress ? getRemainingFigures(progress, textFormat) : [];
  const figureTexts = figures.map(({ value, caption }) => `${value} ${caption}`);

  return (
    <BottomPanel>
      <View style={[styles.bar, isLandscape && styles.landscapeBar]}>
        <Touchable
          aria-label={[t('guidance.menu.title'), ...figureTexts].join(', ')}
          onPress={onOpenMenu}
          style={styles.menuButton}
        >
          {figures.map((figure, index) => (
            <TripFigure key={index} {...figure} />
          ))}
          {!isLandscape && <Icon name="chevron-up" color="supportingText" />}
        </Touchable>
        <Button
          label={t('guidance.end')}
          variant="destructive"
          maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}
          onPress={onEnd}
          style={styles.endButton}
        />
      </View>
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  // The side panel is narrower than any portrait screen.
  landscapeBar: { gap: SPACING.xxs, marginRight: -SPACING.sm },
  menuButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  endButton: { paddingHorizontal: SPACING.sm },
});
