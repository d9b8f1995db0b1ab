import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useLoaded } from '../../hooks/useLoaded';
import { useSignInQr } from '../../hooks/useSignInQr';
import type { Attempt } from '../../store/signIn';
import { radius, size, space, themedStyles, useColors } from '../../theme';
import { Button, LoadingState, QueryView } from '../common';

export function SignInQr({ attempt }: { attempt: Attempt }) {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const qrData = useSignInQr(attempt);
  const library = useLoaded('qrCode', () => import('react-native-qrcode-svg'));
  const [large, setLarge] = useState(false);
  const { width, height } = useWindowDimensions();
  const side = large ? Math.min(width, height, size.column) - 2 * space.lg : size.qrCode;

  return (
    <View style={styles.block}>
      <View style={{ minHeight: side }}>
        <QueryView query={library}>
          {({ default: QrCode }) =>
            qrData ? (
              <View accessible role="img" aria-label={t('signIn.qr.label')} style={styles.paper}>
                <QrCode
                  value={qrData}
                  size={side}
                  ecl="L"
                  quietZone={space.xl}
                  color={colors.qrInk}
                  backgroundColor={colors.qrPaper}
                />
              </View>
            ) : (
              <LoadingState />
            )
          }
        </QueryView>
      </View>
      <Button
        kind="text"
        compact
        icon={large ? 'minimize-2' : 'maximize-2'}
        label={t(large ? 'signIn.qr.shrink' : 'signIn.qr.enlarge')}
        onPress={() => setLarge(!large)}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  block: { alignItems: 'center' },
  paper: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.qrPaper },
}));
