import type { FoundPatient, VisitSummary } from '@hemstund/contract';
import { useState } from 'react';
import type { TabProps } from '../../navigation/routes';
import { BookingSteps } from './BookingSteps';
import { PatientSearch } from './PatientSearch';

export function BookForPatientScreen({ navigation }: TabProps<'Book'>) {
  const [patient, setPatient] = useState<FoundPatient | null>(null);

  function showVisit({ id }: VisitSummary) {
    setPatient(null);
    navigation.navigate('VisitAdmin', { visitId: id });
  }

  if (!patient) return <PatientSearch onFound={setPatient} />;
  return <BookingSteps patient={patient} onChangePatient={() => setPatient(null)} onBooked={showVisit} />;
}
