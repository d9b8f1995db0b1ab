import { formatPersonalNumber } from '@hemstund/contract';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../hooks/useUser';
import { ErrorNotice } from '../common';
import { FormField } from '../common/FormField';
import { TextField } from '../common/TextField';
import type { useProfileForm } from './useProfileForm';

export function ProfileFields({
  form: { control, submit, save },
}: {
  form: ReturnType<typeof useProfileForm>;
}) {
  const { t } = useTranslation();
  const { personalNumber, role } = useUser();
  const codeRefused = save.error?.code === 'agreement_invalid';
  const field = { control, onSubmitEditing: () => submit(), autoCorrect: false };

  return (
    <>
      <TextField
        readOnly
        label={t('profile.personalNumber')}
        hint={t('profile.fromEid')}
        value={formatPersonalNumber(personalNumber)}
      />
      <FormField
        {...field}
        name="email"
        label={t('profile.email')}
        hint={role === 'patient' ? t('profile.emailHint') : undefined}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
      />
      <FormField {...field} name="phone" label={t('profile.phone')} inputMode="tel" autoComplete="tel" />
      {role === 'patient' && (
        <FormField
          {...field}
          name="agreementCode"
          label={t('profile.agreementCode')}
          hint={t('profile.agreementHint')}
          error={codeRefused ? t('profile.agreementRefused') : null}
          autoComplete="off"
          autoCapitalize="characters"
        />
      )}
      {!codeRefused && <ErrorNotice error={save.error} />}
    </>
  );
}
