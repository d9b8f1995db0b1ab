import { Screen } from '../../components/common';

export function WelcomeScreen() {
  return <Screen title="Hemstund" root />;
}
