import { formatPersonalNumber, type VisitSummary } from '@hemstund/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useVisitRecord } from '../../hooks/useVisit';
import { Card, CardRow, Initials, QueryView, Text } from '../common';

export function PatientCard({ visit, badge }: { visit: VisitSummary; badge: ReactNode }) {
  const { name } = visit.patient;
  return (
    <Card>
      <CardRow
        leading={<Initials name={name} />}
        title={name}
        trailing={<View aria-live="polite">{badge}</View>}
      />
      <PatientRecord visitId={visit.id} />
    </Card>
  );
}

/** Who the patient is and why they came, and the note once there is one. For the inside of a card. */
export function PatientRecord({ visitId }: { visitId: string }) {
  const { t } = useTranslation();
  return (
    <QueryView query={useVisitRecord(visitId)}>
      {({ personalNumber, reason, note }) => (
        <>
          <Entry label={t('specialist.personalNumber')} text={formatPersonalNumber(personalNumber)} />
          <Entry label={t('specialist.reason')} text={reason || t('specialist.noReason')} />
          {note && <Entry label={t('specialist.close.note')} text={note} />}
        </>
      )}
    </QueryView>
  );
}

function Entry({ label, text }: { label: string; text: string }) {
  return (
    <View>
      <Text variant="secondary">{label}</Text>
      <Text selectable>{text}</Text>
    </View>
  );
}
