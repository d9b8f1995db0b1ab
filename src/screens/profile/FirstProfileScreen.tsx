import { useTranslation } from 'react-i18next';
import { Button, Screen, Text } from '../../components/common';
import { ProfileFields } from '../../components/profile/ProfileFields';
import { useProfileForm } from '../../components/profile/useProfileForm';
import { useUser } from '../../hooks/useUser';
import { signOut } from '../../services/signIn';

/** Stands in for the whole app until a new patient has saved an e-mail address. */
export function FirstProfileScreen() {
  const { t } = useTranslation();
  const { id, givenName } = useUser();
  const form = useProfileForm();

  return (
    <Screen
      title={t('profile.first.title', { name: givenName })}
      onBack={null}
      footer={
        <Button
          label={t('profile.first.save')}
          needsConnection
          busy={form.save.isPending}
          onPress={form.submit}
        />
      }
    >
      <Text>{t('profile.first.text')}</Text>
      <ProfileFields form={form} />
      <Button kind="text" compact label={t('profile.signOut.label')} onPress={() => signOut(id)} />
    </Screen>
  );
}
