import { Screen } from '../../components/common';

export function VisitsScreen() {
  return <Screen title="My visits" root />;
}
