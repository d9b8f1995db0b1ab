import { useTranslation } from 'react-i18next';
import { Notice } from '../common';

export function PlaceTip() {
  const { t } = useTranslation();
  return <Notice quiet icon="sun" title={t('call.preCall.tipTitle')} text={t('call.preCall.tip')} />;
}
