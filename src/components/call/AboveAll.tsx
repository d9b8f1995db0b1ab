import type { PropsWithChildren } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface Props extends PropsWithChildren {
  label: string;
  onDismiss: () => void;
}

/** Covers the whole app. iOS shows no second modal while a dialog is open, so it gets an overlay instead. */
export function AboveAll({ label, onDismiss, children }: Props) {
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}
