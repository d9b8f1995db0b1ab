import { Screen } from '../../components/common';

export function NewThreadScreen() {
  return <Screen title="New message" />;
}
