import { FREE_CANCELLATION_HOURS, GRACE_MINUTES, VISIT_PRICE_SEK } from '@hemstund/contract';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../theme';
import { Card, CardRow, IconTile, Text } from '../common';

const ICONS = {
  noReferral: 'check-circle',
  privateCare: 'credit-card',
  price: 'tag',
  cancelling: 'calendar',
  missed: 'clock',
  refunds: 'rotate-ccw',
  doctors: 'award',
  stored: 'database',
  readers: 'eye',
  video: 'lock',
  shared: 'share-2',
  device: 'smartphone',
  rights: 'shield',
} satisfies Record<string, IconName>;

/** One thing to know about the service, from the terms or the privacy notice. */
type Props = { name: keyof typeof ICONS };

function useFact(name: Props['name']) {
  const { t } = useTranslation();
  const figures = { price: VISIT_PRICE_SEK, hours: FREE_CANCELLATION_HOURS, minutes: GRACE_MINUTES };
  return {
    leading: <IconTile icon={ICONS[name]} />,
    title: t(`about.facts.${name}.title`, figures),
    text: t(`about.facts.${name}.text`, figures),
  };
}

export function FactRow({ name }: Props) {
  const { text, ...row } = useFact(name);
  return <CardRow {...row} subtitle={text} />;
}

export function FactCard({ name }: Props) {
  const { text, ...row } = useFact(name);
  return (
    <Card>
      <CardRow {...row} />
      <Text>{text}</Text>
    </Card>
  );
}
