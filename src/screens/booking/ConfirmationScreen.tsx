import { Screen } from '../../components/common';

export function ConfirmationScreen() {
  return <Screen title="Booked" />;
}
