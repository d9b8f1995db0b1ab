import { Screen } from '../../components/common';

export function StaffDashboardScreen() {
  return <Screen title="Dashboard" root />;
}
