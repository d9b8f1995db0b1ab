import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDuty, useSetDuty } from '../../hooks/useDropIn';
import { Button, Card, CardRow, ConfirmDialog, ErrorNotice, IconTile, QueryView } from '../common';

/** Turns drop-in duty on and off. The server says when the last one to leave must be warned first. */
export function DutyCard() {
  const { t } = useTranslation();
  const setDuty = useSetDuty();
  const [warning, setWarning] = useState(false);

  const turn = (active: boolean) =>
    setDuty.mutate(
      { body: { active, refundWaiting: warning } },
      {
        onSuccess: () => setWarning(false),
        onError({ code }) {
          if (code !== 'patients_waiting') return;
          setDuty.reset();
          setWarning(true);
        },
      },
    );

  return (
    <Card>
      <QueryView query={useDuty()}>
        {({ active }) => {
          const state = active ? 'on' : 'off';
          return (
            <>
              <CardRow
                leading={
                  <IconTile icon={active ? 'user-check' : 'users'} tone={active ? 'good' : 'neutral'} />
                }
                title={t(`availability.duty.${state}.title`)}
                subtitle={t(`availability.duty.${state}.text`)}
              />
              <ErrorNotice error={!warning && setDuty.error} />
              <Button
                compact
                needsConnection
                kind="secondary"
                label={t(`availability.duty.${state}.action`)}
                busy={setDuty.isPending}
                onPress={() => turn(!active)}
              />
            </>
          );
        }}
      </QueryView>
      <ConfirmDialog
        danger
        needsConnection
        visible={warning}
        title={t('availability.duty.warning.title')}
        text={t('availability.duty.warning.text')}
        confirmLabel={t('availability.duty.warning.confirm')}
        dismissLabel={t('availability.duty.warning.stay')}
        busy={setDuty.isPending}
        error={setDuty.error}
        onConfirm={() => turn(false)}
        onDismiss={() => setWarning(false)}
      />
    </Card>
  );
}
