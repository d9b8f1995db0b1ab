import { Screen } from '../../components/common';

export function VisitScreen() {
  return <Screen title="Visit" />;
}
