import { LANGUAGES } from '@hemstund/contract';
import { useTranslation } from 'react-i18next';
import { deviceLanguage } from '../../i18n';
import { chooseLanguage } from '../../services/language';
import { usePreferences } from '../../store/preferences';
import { Heading, SegmentedControl } from '../common';

const THEMES = ['device', 'light', 'dark'] as const;

export function PreferenceChoices() {
  const { t } = useTranslation();
  const preferences = usePreferences();
  return (
    <>
      <Heading>{t('profile.language')}</Heading>
      <SegmentedControl
        label={t('profile.language')}
        options={LANGUAGES.map((value) => ({ value, label: t(`profile.languages.${value}`) }))}
        value={preferences.language ?? deviceLanguage()}
        onChange={chooseLanguage}
      />
      <Heading>{t('profile.theme')}</Heading>
      <SegmentedControl
        label={t('profile.theme')}
        options={THEMES.map((value) => ({ value, label: t(`profile.themes.${value}`) }))}
        value={preferences.theme}
        onChange={(theme) => usePreferences.setState({ theme })}
      />
    </>
  );
}
