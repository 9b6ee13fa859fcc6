import type { ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

type Props = { onRequestClose: () => void; children: ReactNode };

/**
 * The keyboard-aware modal window behind Sheet and ConfirmDialog. Android back requests a close.
 *
 * It has no native animation, because iOS cannot present a modal or a browser sheet while another
 * closes. Never nest two: unmounted together on iOS, the outer one stays and blocks every touch.
 */
export function Overlay({ onRequestClose, children }: Props) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
    >
      {/* A Modal is a separate native window on Android, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.fill}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          {children}
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
