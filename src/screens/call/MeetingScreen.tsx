import { Screen } from '../../components/common';

export function MeetingScreen() {
  return <Screen title="Meeting" />;
}
