import { Screen } from '../../components/common';

export function MessagesScreen() {
  return <Screen title="Messages" root />;
}
