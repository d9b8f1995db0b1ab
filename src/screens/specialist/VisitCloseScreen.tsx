import { Screen } from '../../components/common';

export function VisitCloseScreen() {
  return <Screen title="Close the visit" />;
}
