import { Screen } from '../../components/common';

export function ThreadScreen() {
  return <Screen title="Thread" />;
}
