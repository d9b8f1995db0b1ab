import { Screen } from '../../components/common';

export function BookSpecialistScreen() {
  return <Screen title="Specialist" />;
}
