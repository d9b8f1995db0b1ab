import { Screen } from '../../components/common';

export function OpenPaymentScreen() {
  return <Screen title="Payment" />;
}
