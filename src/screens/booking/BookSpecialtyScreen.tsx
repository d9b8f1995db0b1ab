import { Screen } from '../../components/common';

export function BookSpecialtyScreen() {
  return <Screen title="Specialty" />;
}
