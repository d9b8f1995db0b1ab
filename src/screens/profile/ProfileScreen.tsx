import { Screen } from '../../components/common';

export function ProfileScreen() {
  return <Screen title="Profile" root />;
}
