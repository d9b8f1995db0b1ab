import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { cancelSignIn, launchEidApp, switchSignInMethod } from '../../services/signIn';
import type { Attempt } from '../../store/signIn';
import { Button } from '../common';

const DOUBLE_TAP_MS = 600;

export function SignInActions({ attempt: { method, order } }: { attempt: Attempt }) {
  const { t } = useTranslation();
  const otherMethod = method === 'this_device' ? 'other_device' : 'this_device';
  return (
    <>
      {method === 'this_device' && (
        <Button
          icon="external-link"
          label={t('signIn.inApp.open')}
          busy={!order}
          onPress={() => order && launchEidApp(order.launchUrl)}
        />
      )}
      <Button
        kind="secondary"
        label={t(`signIn.use.${otherMethod}`)}
        needsConnection
        onPress={() => switchSignInMethod(otherMethod)}
      />
      <Button kind="text" compact label={t('common.cancel')} onPress={cancelSignIn} />
      <SecondTapShield key={method} />
    </>
  );
}

/** These buttons appear where the finger just was, so the second half of a double tap would press one. */
function SecondTapShield() {
  const [raised, setRaised] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setRaised(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return raised && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
