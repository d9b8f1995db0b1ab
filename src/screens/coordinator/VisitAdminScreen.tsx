import { Screen } from '../../components/common';

export function VisitAdminScreen() {
  return <Screen title="Visit" />;
}
