import { useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAgreementCheck } from '../../hooks/useBooking';
import { errorText } from '../../utils/errorText';
import { Button, Notice } from '../common';
import { FormField } from '../common/FormField';
import type { RequestForm } from './useRequestForm';

/** The code, and who pays under it. A code that is already filled in is checked at once. */
export function AgreementField({
  form: { control },
  onUseCard,
}: {
  form: RequestForm;
  onUseCard: () => void;
}) {
  const { t } = useTranslation();
  const code = useWatch({ control, name: 'agreementCode' })?.trim();
  const check = useAgreementCheck();
  const verdict = check.variables?.body.code === code ? check : null;

  const checkCode = () => {
    if (code) check.mutate({ body: { code } });
  };
  const checkFilledIn = useEffectEvent(checkCode);
  useEffect(() => checkFilledIn(), []);

  const refused = verdict?.error?.code === 'agreement_invalid';
  return (
    <>
      <FormField
        control={control}
        name="agreementCode"
        label={t('booking.agreement.code')}
        hint={t('booking.agreement.hint')}
        error={verdict?.error && errorText(verdict.error)}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus={!code}
        returnKeyType="done"
        onSubmitEditing={checkCode}
      />
      {verdict?.data && <Notice kind="good" text={t('booking.agreement.valid', verdict.data)} />}
      {refused && (
        <Button
          compact
          kind="secondary"
          icon="credit-card"
          label={t('booking.agreement.useCard')}
          onPress={onUseCard}
        />
      )}
      {code && !verdict?.data && !refused ? (
        <Button
          compact
          needsConnection
          kind="secondary"
          label={t('booking.agreement.check')}
          busy={verdict?.isPending}
          onPress={checkCode}
        />
      ) : null}
    </>
  );
}
