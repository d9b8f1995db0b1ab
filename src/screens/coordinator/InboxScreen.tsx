import { Screen } from '../../components/common';

export function InboxScreen() {
  return <Screen title="Inbox" root />;
}
