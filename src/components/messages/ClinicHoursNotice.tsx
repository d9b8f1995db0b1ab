import { useTranslation } from 'react-i18next';
import { Notice } from '../common';

export function ClinicHoursNotice() {
  const { t } = useTranslation();
  return <Notice quiet icon="clock" title={t('messages.clinicHours')} text={t('common.emergency')} />;
}
