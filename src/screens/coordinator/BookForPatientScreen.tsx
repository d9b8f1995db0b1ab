import { Screen } from '../../components/common';

export function BookForPatientScreen() {
  return <Screen title="Book" root />;
}
