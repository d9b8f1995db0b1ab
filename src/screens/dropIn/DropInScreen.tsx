import { Screen } from '../../components/common';

export function DropInScreen() {
  return <Screen title="Drop-in" />;
}
