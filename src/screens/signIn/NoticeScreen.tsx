import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common';
import { FactCard } from '../../components/signIn/Fact';

const FACTS = {
  Terms: ['privateCare', 'price', 'noReferral', 'cancelling', 'missed', 'refunds', 'doctors'],
  Privacy: ['stored', 'readers', 'video', 'shared', 'device', 'rights'],
} as const;

/** The terms in brief, or the privacy notice. */
export function NoticeScreen({ route }: { route: { name: keyof typeof FACTS } }) {
  const { t } = useTranslation();
  return (
    <Screen title={t(`about.titles.${route.name}`)}>
      {FACTS[route.name].map((name) => (
        <FactCard key={name} name={name} />
      ))}
    </Screen>
  );
}
