import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../hooks/useUser';
import { Button } from '../common';

/** Leads a patient to Home and a specialist to My day, past whatever screens came between. */
export function BackToStart({ kind }: Pick<ComponentProps<typeof Button>, 'kind'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const screen = useUser().role === 'patient' ? 'Home' : 'MyDay';
  return (
    <Button
      kind={kind}
      label={t(`call.backTo.${screen}`)}
      onPress={() => navigation.navigate('Tabs', { screen }, { pop: true })}
    />
  );
}
