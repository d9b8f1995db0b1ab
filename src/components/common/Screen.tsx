import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cx, size, space, themedStyles } from '../../theme';
import { EdgeFade } from './EdgeFade';
import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader, type HeaderProps } from './ScreenHeader';
import { SnackbarHost } from './SnackbarHost';

interface Props extends HeaderProps, PropsWithChildren {
  /** Turn off for a body that scrolls by itself, such as a list. It then gets no padding either. */
  scroll?: boolean;
  /** Uses a laptop's width, for staff. */
  wide?: boolean;
  /** Pinned above the keyboard and the home bar. */
  footer?: ReactNode;
  /** When the data on screen was fetched, for the offline banner to tell. */
  updatedAt?: number;
}

/** The frame of a screen: header, offline banner, body and pinned action, in a centred column. */
export function Screen({ scroll = true, wide, footer, updatedAt, children, ...header }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const column = [cx(styles, 'column', { wide }), { paddingLeft: insets.left, paddingRight: insets.right }];

  return (
    <View style={[styles.page, !header.root && { paddingBottom: insets.bottom }]}>
      {/* Android draws edge to edge, so it no more makes room for the keyboard than iOS does. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScreenHeader {...header} column={column} />
        <View style={column}>
          <OfflineBanner updatedAt={updatedAt} />
        </View>
        {scroll ? (
          <ScrollView
            role="main"
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[column, styles.grow]}
          >
            <View style={styles.body}>{children}</View>
          </ScrollView>
        ) : (
          <View role="main" style={[column, styles.fill]}>
            {children}
          </View>
        )}
        <View style={column}>
          {footer ? <EdgeFade /> : null}
          <SnackbarHost />
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  wide: { maxWidth: size.wideColumn },
  body: { flexGrow: 1, gap: space.lg, padding: space.lg },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
}));
