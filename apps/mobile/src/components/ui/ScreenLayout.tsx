import { BORDER_WIDTH, SPACING } from '@virage/theme';
import { type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { type Edge, useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '../../hooks/theme/useTheme.ts';

interface ScreenLayoutProps {
  /** Stays in place above the content. */
  header?: ReactNode;
  /** Scrolls the children, inside the gutter and with a gap between them. */
  isScrollable?: boolean;
  /** The edges to keep clear of system bars and notches. Without `top`, `header` is a `HeaderPanel`. */
  edges?: readonly Edge[];
  children: ReactNode;
}

export function ScreenLayout({
  header,
  isScrollable,
  edges = ['top', 'right', 'bottom', 'left'],
  children,
}: ScreenLayoutProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  const hasPanel = !edges.includes('top');
  const getInset = (edge: Edge) => (edges.includes(edge) ? insets[edge] : 0);
  const safeAreaStyle = {
    paddingTop: getInset('top'),
    paddingRight: getInset('right'),
    paddingBottom: getInset('bottom'),
    paddingLeft: getInset('left'),
  };

  return (
    <View style={[styles.screen, safeAreaStyle]}>
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        {header}
        {isScrollable ? (
          <ScrollView
            style={[styles.scrollView, isScrolled && !hasPanel && styles.scrolled]}
            contentContainerStyle={[styles.content, hasPanel && styles.contentBelowPanel]}
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={16}
            onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > SPACING.xs)}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.screenBackground },
  body: { flex: 1 },
  scrollView: { borderTopWidth: BORDER_WIDTH.hairline, borderColor: colors.screenBackground },
  scrolled: { borderColor: colors.dividerLine },
  content: { gap: SPACING.md, padding: SPACING.gutter, paddingTop: SPACING.xs },
  contentBelowPanel: { paddingTop: SPACING.gutter },
}));
