import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useOpenDropIns } from '../../hooks/useDropIn';
import { useConnection } from '../../store/connection';
import { size, space, type IconName, type Tone } from '../../theme';
import { Badge, Card, CardRow, Icon, IconTile, Text } from '../common';

/** The ways to get care. Those that need the server are disabled while it is out of reach. */
export function CareTiles() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offline = useConnection((connection) => connection.status !== 'online');

  return (
    <View style={styles.grid}>
      <Tile
        icon="plus-circle"
        tone="forward"
        title={t('home.book')}
        hint={t('home.bookHint')}
        offline={offline}
        onPress={() => navigation.navigate('BookSpecialty')}
      />
      <DropInTile offline={offline} onPress={() => navigation.navigate('DropIn')} />
      <Tile
        icon="message-circle"
        title={t('home.messages')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Messages' })}
      />
      <Tile
        icon="calendar"
        title={t('visits.title')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Visits' })}
      />
    </View>
  );
}

function DropInTile(props: Pick<TileProps, 'offline' | 'onPress'>) {
  const { t } = useTranslation();
  const waits = useOpenDropIns().data?.map((open) => open.waitMinutes);
  const tile = { ...props, icon: 'users', title: t('home.dropIn.title') } as const;

  if (!waits || props.offline) return <Tile {...tile} hint={t('home.dropIn.unknown')} />;
  if (waits.length === 0) {
    return (
      <Tile
        {...tile}
        hint={t('home.dropIn.nobody')}
        badge={<Badge tone="neutral" label={t('home.dropIn.closed')} />}
      />
    );
  }
  const hint = t('home.dropIn.wait', { minutes: Math.min(...waits) });
  return (
    <Tile {...tile} tone="good" hint={hint} badge={<Badge tone="good" label={t('home.dropIn.open')} />} />
  );
}

interface TileProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** Without one, the tile is a single line. */
  hint?: string;
  badge?: ReactNode;
  offline?: boolean;
  onPress: () => void;
}

function Tile({ icon, tone, title, hint, badge, offline, onPress }: TileProps) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const twoFit = width / fontScale >= size.twoColumns;
  const card = { onPress, disabled: offline, style: twoFit ? styles.half : styles.whole };
  const tile = <IconTile icon={icon} tone={offline ? 'neutral' : tone} />;
  const subtitle = offline ? t('home.needsConnection') : hint;

  if (!twoFit)
    return (
      <Card {...card}>
        <CardRow leading={tile} title={title} subtitle={subtitle} trailing={badge} />
      </Card>
    );
  if (!subtitle)
    return (
      <Card {...card}>
        <View style={styles.line}>
          <Icon name={icon} tone="primary" />
          <Text variant="label">{title}</Text>
        </View>
      </Card>
    );
  return (
    <Card {...card}>
      {tile}
      <View>
        <Text variant="strong">{title}</Text>
        <Text variant="secondary">{subtitle}</Text>
      </View>
      <View style={styles.badge}>{badge}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  half: { flexGrow: 1, flexBasis: '40%' },
  whole: { width: '100%' },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  badge: { position: 'absolute', top: space.lg, right: space.lg },
});
