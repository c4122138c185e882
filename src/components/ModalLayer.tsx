import { Fragment, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { createThemedStyles } from '../theme/appearance';
import { DoubleTapGuard } from './DoubleTapGuard';

interface ModalLayerProps {
  /** Identifies the content, and names the dialog for screen readers. */
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * Shows a SheetPanel or a DialogCard over the screen. iOS cannot present one
 * modal while another closes, so a screen keeps one layer and swaps its content.
 */
export function ModalLayer({ label, onClose, children }: ModalLayerProps) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={isMotionReduced ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <View style={styles.scrim} onAccessibilityEscape={onClose}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Fragment key={label}>
          {children}
          <DoubleTapGuard />
        </Fragment>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
}));
