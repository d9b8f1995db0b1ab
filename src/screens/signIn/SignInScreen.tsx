import { SECOND_MS, SIGN_IN_TIMEOUT_MS } from '@hemstund/contract';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Card, EmptyState, Screen, Text, useAnnouncement } from '../../components/common';
import { SignInActions } from '../../components/signIn/SignInActions';
import { SignInQr } from '../../components/signIn/SignInQr';
import { useNow } from '../../hooks/useNow';
import type { SignedOutProps } from '../../navigation/routes';
import { cancelSignIn } from '../../services/signIn';
import { useSignIn, type Attempt } from '../../store/signIn';
import { space, useColors } from '../../theme';
import { formatMinutesAndSeconds } from '../../utils/format';

const QR_STEPS = ['open', 'choose', 'aim'] as const;

/** The wait for e-ID. It lasts as long as the attempt, and leaving it by any way cancels the attempt. */
export function SignInScreen({ navigation }: SignedOutProps<'SignIn'>) {
  const { t } = useTranslation();
  const attempt = useSignIn((signIn) => signIn.attempt);

  useEffect(() => navigation.addListener('beforeRemove', cancelSignIn), [navigation]);
  useEffect(() => {
    if (!attempt && navigation.isFocused()) navigation.popTo('Welcome');
  }, [attempt, navigation]);

  return (
    <Screen title={t('signIn.title')} footer={attempt && <SignInActions attempt={attempt} />}>
      {attempt?.method === 'other_device' && (
        <>
          <SignInQr attempt={attempt} />
          <Progress attempt={attempt} />
          <Card>
            {QR_STEPS.map((step, index) => (
              <View key={step} style={styles.row}>
                <Text variant="label" tone="primary" style={styles.number}>
                  {index + 1}
                </Text>
                <Text variant="secondary">{t(`signIn.qr.${step}`)}</Text>
              </View>
            ))}
          </Card>
        </>
      )}
      {attempt?.method === 'this_device' && (
        <EmptyState icon="smartphone" title={t('signIn.inApp.title')} text={t('signIn.inApp.text')}>
          <Progress attempt={attempt} />
        </EmptyState>
      )}
    </Screen>
  );
}

function Progress({ attempt: { step, order } }: { attempt: Attempt }) {
  const { t } = useTranslation();
  const colors = useColors();
  const now = useNow(SECOND_MS);
  const leftMs = order ? Date.parse(order.expiresAt) - now.getTime() : SIGN_IN_TIMEOUT_MS;
  const status = t([`signIn.steps.${step}`, 'signIn.steps.under_way']);
  useAnnouncement(status);

  return (
    <View style={styles.progress}>
      <View role="status" aria-live="polite" style={styles.row}>
        <ActivityIndicator color={colors.primary} aria-hidden />
        <Text variant="strong">{status}</Text>
      </View>
      <Text variant="secondary">
        {t('signIn.timeLeft', { time: formatMinutesAndSeconds(Math.min(leftMs, SIGN_IN_TIMEOUT_MS)) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { alignItems: 'center', gap: space.xs, maxWidth: '100%' },
  row: { flexDirection: 'row', gap: space.sm, maxWidth: '100%' },
  number: { flexShrink: 0, minWidth: space.lg },
});
