import { Screen } from '../../components/common';

export function BookTimeScreen() {
  return <Screen title="Time" />;
}
