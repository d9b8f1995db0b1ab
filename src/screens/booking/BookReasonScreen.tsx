import { Screen } from '../../components/common';

export function BookReasonScreen() {
  return <Screen title="Reason" />;
}
