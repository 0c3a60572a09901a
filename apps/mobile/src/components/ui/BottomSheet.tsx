import { useIsFocused } from '@react-navigation/native';
import { KeyboardAvoidingView, Modal, Pressable } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useBackHandler } from '../../hooks/app/useBackHandler.ts';
import type { TextDraft } from '../../hooks/app/useTextDraft.tsx';
import { createStylesHook } from '../../hooks/theme/useTheme.ts';
import { DoubleTapGuard } from './DoubleTapGuard.tsx';
import { SheetPanel, type SheetProps } from './SheetPanel.tsx';
import { Toast } from './Toast.tsx';
import { useDraftGuard } from './useDraftGuard.tsx';

export interface BottomSheetProps extends SheetProps {
  isModal?: boolean;
  /** The text that a modal sheet edits. No way of closing the sheet loses it without a question. */
  draft?: TextDraft;
}

/**
 * Open while it is mounted. A modal sheet dims the whole app; any other fills its parent, leaves the
 * map behind it usable, and pads that map.
 */
export function BottomSheet({ isModal, draft, ...sheetProps }: BottomSheetProps) {
  return isModal ? <ModalSheet draft={draft} {...sheetProps} /> : <MapSheet {...sheetProps} />;
}

function MapSheet(props: SheetProps) {
  useBackHandler(props.onClose);
  return (
    <>
      <SheetPanel maxHeightFraction={0.66} {...props} isOverMap />
      <DoubleTapGuard />
    </>
  );
}

function ModalSheet({ draft, ...sheetProps }: Omit<BottomSheetProps, 'isModal'>) {
  const props = useDraftGuard(sheetProps, draft);
  const styles = useStyles();
  // A modal would otherwise stay above a screen that is pushed from it.
  const isFocused = useIsFocused();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isFocused}
      aria-label={props.title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={props.onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <GestureHandlerRootView>
          <Pressable
            accessible={false}
            tabIndex={-1}
            style={styles.dismissArea}
            onPress={props.onClose}
          />
          {/* The key reopens a panel that was swiped away, when the next question takes its place. */}
          <SheetPanel key={props.title} maxHeightFraction={0.95} {...props} />
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
      <DoubleTapGuard key={props.title} />
      <Toast isInModal />
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.modalBackdrop },
  dismissArea: { flex: 1 },
}));
