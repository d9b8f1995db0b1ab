import type { ClinicDay, Wire } from '@hemstund/contract';
import { newSlotsForm } from '@hemstund/contract/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useAddSlots } from '../../hooks/useOwnSlots';
import { showSnackbar } from '../../store/snackbar';
import { space } from '../../theme';
import { Button, Card, ErrorNotice, Text } from '../common';
import { FormField } from '../common/FormField';

const FIELDS = ['from', 'to'] as const;

/** The times stay in their fields, so the same hours can be added to another day with two taps. */
export function AddSlotsCard({ day }: { day: ClinicDay }) {
  const { t } = useTranslation();
  const add = useAddSlots();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(newSlotsForm),
    defaultValues: { from: '', to: '' },
  });

  function report({ added, skipped }: Wire<'POST /availability', 'reply'>) {
    const outcome = t('availability.add.added', { count: added });
    Keyboard.dismiss();
    showSnackbar(skipped ? `${outcome} ${t('availability.add.skipped', { count: skipped })}` : outcome);
  }
  const submit = handleSubmit((times) => add.mutate({ body: { day, ...times } }, { onSuccess: report }));

  return (
    <Card>
      <View>
        <View style={styles.times}>
          {FIELDS.map((name) => (
            <View key={name} style={styles.time}>
              <FormField
                control={control}
                name={name}
                label={t(`availability.add.${name}`)}
                inputMode="decimal"
                autoComplete="off"
                onSubmitEditing={() => submit()}
              />
            </View>
          ))}
        </View>
        <Text variant="secondary">{t('availability.add.hint')}</Text>
      </View>
      <ErrorNotice error={add.variables?.body.day === day && add.error} />
      <Button
        needsConnection
        icon="plus"
        label={t('availability.add.action')}
        busy={add.isPending}
        onPress={submit}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', gap: space.md },
  time: { flex: 1 },
});
