import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Card, CardRow, EmergencyNotice, IconTile, QueryView, Screen } from '../../components/common';
import { useClinicContact } from '../../hooks/useClinicContact';
import { showSnackbar } from '../../store/snackbar';

export function ContactScreen() {
  const { t } = useTranslation();
  const contact = useClinicContact();
  const open = (url: string) => Linking.openURL(url).catch(() => showSnackbar(t('about.contact.cannotOpen')));

  return (
    <Screen title={t('about.titles.Contact')}>
      <QueryView query={contact}>
        {({ name, address, phone, email }) => (
          <>
            <Card>
              <CardRow leading={<IconTile icon="map-pin" />} title={name} subtitle={address} />
            </Card>
            <Card onPress={() => open(`tel:${phone.replace(/[^\d+]/g, '')}`)}>
              <CardRow
                leading={<IconTile icon="phone" />}
                title={t('about.contact.call')}
                subtitle={phone}
                chevron
              />
            </Card>
            <Card onPress={() => open(`mailto:${email}`)}>
              <CardRow
                leading={<IconTile icon="mail" />}
                title={t('about.contact.write')}
                subtitle={email}
                chevron
              />
            </Card>
          </>
        )}
      </QueryView>
      <EmergencyNotice />
    </Screen>
  );
}
