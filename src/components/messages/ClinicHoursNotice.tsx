import { useTranslation } from 'react-i18next';
import { Notice } from '../common';

export function ClinicHoursNotice() {
  const { t } = useTranslation();
  const text = `${t('messages.clinicHours')} ${t('common.emergency')}`;
  return <Notice quiet icon="clock" title={t('messages.anyHour')} text={text} />;
}
