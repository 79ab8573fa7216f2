import { useEffect, type ReactElement, type ReactNode } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';

export interface DialogLayerProps {
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** Covers its parent and nothing else. Android's Back dismisses it. */
export function DialogLayer({ label, onDismiss, children }: DialogLayerProps): ReactElement {
  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => back.remove();
  }, [onDismiss]);

  return (
    <View
      role="dialog"
      aria-label={label}
      aria-live="assertive"
      onAccessibilityEscape={onDismiss}
      style={styles.layer}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, zIndex: 100 },
});
