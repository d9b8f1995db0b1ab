import { REASON_MAX_CHARACTERS, VISIT_PRICE_SEK } from '@hemstund/contract';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatPrice } from '../../utils/format';
import { Card, EmergencyNotice, SegmentedControl, Text } from '../common';
import { FormField } from '../common/FormField';
import { AgreementField } from './AgreementField';
import type { RequestForm } from './useRequestForm';

/** Why the patient comes, what it costs and who pays. */
export function RequestFields({ form, autoFocus }: { form: RequestForm; autoFocus?: boolean }) {
  const { t } = useTranslation();
  const { field: payer } = useController({ control: form.control, name: 'payer' });
  const payers = (['card', 'agreement'] as const).map((value) => ({
    value,
    label: t(`booking.payer.${value}`),
  }));

  return (
    <>
      <FormField
        multiline
        autoFocus={autoFocus}
        control={form.control}
        name="reason"
        label={t('visits.reason')}
        placeholder={t('booking.reasonPlaceholder')}
        hint={t('booking.reasonHint')}
        maxCharacters={REASON_MAX_CHARACTERS}
      />
      <Card>
        <View style={styles.price}>
          <Text variant="strong">{t('booking.price')}</Text>
          <Text variant="heading">{formatPrice(VISIT_PRICE_SEK)}</Text>
        </View>
        <SegmentedControl
          label={t('booking.payer.label')}
          options={payers}
          value={payer.value}
          onChange={payer.onChange}
        />
        {payer.value === 'agreement' && (
          <AgreementField form={form} onUseCard={() => payer.onChange('card')} />
        )}
      </Card>
      <EmergencyNotice />
    </>
  );
}

const styles = StyleSheet.create({
  price: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
