import type { BoundingBox, Point } from '@virage/contracts';
import { expandBoundingBox, isPointInBoundingBox } from '@virage/geo';
import { SPACING } from '@virage/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Chip } from '../../components/ui/Chip.tsx';
import { MaxFontScaleContext } from '../../components/ui/font-scale.ts';
import { useMapViewport } from '../../hooks/map/useMapViewport.ts';

const SEARCHED_MARGIN_M = 200;
/** A floating chip has one line and a limited width. */
const MAX_FONT_SCALE = 1.3;

interface SearchAreaButtonProps {
  searchedBounds: BoundingBox;
  onSearch: (center: Point) => void;
}

/** Appears once the user has moved the map away from the results. */
export function SearchAreaButton({ searchedBounds, onSearch }: SearchAreaButtonProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const center = useMapViewport()?.center;
  if (!center || isPointInBoundingBox(center, expandBoundingBox(searchedBounds, SEARCHED_MARGIN_M)))
    return null;
  return (
    <View style={[styles.container, { top: insets.top + SPACING.xs }]}>
      <MaxFontScaleContext value={MAX_FONT_SCALE}>
        <Chip
          variant="floating"
          icon="refresh"
          label={t('search.searchThisArea')}
          onPress={() => onSearch(center)}
        />
      </MaxFontScaleContext>
    </View>
  );
}

const styles = StyleSheet.create({ container: { position: 'absolute', alignSelf: 'center' } });
