import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView } from 'react-native';
import { Dialog } from 'react-native-paper';
import { size, space, themedStyles } from '../../theme';
import { Button } from './Button';
import { ErrorNotice } from './Notice';
import { Heading, Text } from './Text';

interface DialogProps extends PropsWithChildren {
  visible: boolean;
  title: string;
  onDismiss: () => void;
}

/** Paper draws the dialog. The modal around it keeps the focus inside, and answers Escape and Android's back. */
export function PlainDialog({ visible, title, onDismiss, children }: DialogProps) {
  const styles = useStyles();
  return (
    <Modal
      visible={visible}
      transparent
      supportedOrientations={['portrait', 'landscape']}
      statusBarTranslucent
      onRequestClose={onDismiss}
      aria-label={title}
    >
      <Dialog visible onDismiss={onDismiss} dismissable={false} style={styles.dialog}>
        <ScrollView style={styles.scroller} contentContainerStyle={styles.content}>
          <Heading>{title}</Heading>
          {children}
        </ScrollView>
      </Dialog>
    </Modal>
  );
}

interface ConfirmProps extends DialogProps {
  text?: string;
  confirmLabel: string;
  dismissLabel?: string;
  onConfirm: () => void;
  danger?: boolean;
  busy?: boolean;
  error?: unknown;
  needsConnection?: boolean;
}

export function ConfirmDialog({ visible, title, text, onDismiss, children, ...props }: ConfirmProps) {
  const { t } = useTranslation();
  return (
    <PlainDialog visible={visible} title={title} onDismiss={onDismiss}>
      {text ? <Text>{text}</Text> : null}
      {children}
      <ErrorNotice error={props.error} />
      <Button
        kind={props.danger ? 'danger' : 'forward'}
        label={props.confirmLabel}
        onPress={props.onConfirm}
        busy={props.busy}
        needsConnection={props.needsConnection}
      />
      <Button kind="secondary" label={props.dismissLabel ?? t('common.cancel')} onPress={onDismiss} />
    </PlainDialog>
  );
}

const useStyles = themedStyles((colors) => ({
  dialog: {
    borderWidth: size.rule,
    borderColor: colors.rule,
    width: '90%',
    maxWidth: size.dialog,
    maxHeight: '90%',
    alignSelf: 'center',
    marginHorizontal: 0,
  },
  scroller: { marginTop: 0 },
  content: { gap: space.md, padding: space.xl },
}));
