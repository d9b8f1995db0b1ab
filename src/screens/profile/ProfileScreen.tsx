import { useTranslation } from 'react-i18next';
import { Button, Card, CardRow, Heading, Initials, Screen } from '../../components/common';
import { PreferenceChoices } from '../../components/profile/PreferenceChoices';
import { ProfileFields } from '../../components/profile/ProfileFields';
import { SignOutButton } from '../../components/profile/SignOutButton';
import { useProfileForm } from '../../components/profile/useProfileForm';
import { AboutLinks } from '../../components/signIn/AboutLinks';
import { useUser } from '../../hooks/useUser';
import { showSnackbar } from '../../store/snackbar';

export function ProfileScreen() {
  const { t } = useTranslation();
  const { givenName, surname, role } = useUser();
  const name = `${givenName} ${surname}`;
  const form = useProfileForm(() => showSnackbar(t('profile.saved')));
  const saveButton = (
    <Button label={t('common.save')} needsConnection busy={form.save.isPending} onPress={form.submit} />
  );

  return (
    <Screen root title={t('app.tabs.Profile')} footer={form.edited && saveButton}>
      <Card>
        <CardRow leading={<Initials name={name} />} title={name} subtitle={t(`profile.roles.${role}`)} />
        <SignOutButton />
      </Card>
      <Heading>{t('profile.details')}</Heading>
      <ProfileFields form={form} />
      <PreferenceChoices />
      <AboutLinks />
    </Screen>
  );
}
