import { Screen } from '../../components/common';

export function MyDayScreen() {
  return <Screen title="My day" root />;
}
