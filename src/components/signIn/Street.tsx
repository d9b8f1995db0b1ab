import { View } from 'react-native';
import { cx, radius, size, space, themedStyles, useColors } from '../../theme';
import { Icon } from '../common';

/** The picture is drawn on a grid of this size. */
const UNIT = space.xs;

/** Width and wall height of each neighbour, counted outwards from the lit house. */
const LEFT = [
  [12, 9],
  [15, 6],
  [11, 11],
  [14, 7],
  [12, 10],
  [15, 6],
] as const;
const RIGHT = [
  [14, 7],
  [11, 11],
  [15, 8],
  [12, 6],
  [11, 10],
  [14, 7],
] as const;

const STARS = [
  { left: '7%', top: 5 * UNIT },
  { left: '18%', top: UNIT },
  { left: '33%', top: 7 * UNIT },
  { left: '43%', top: 0 },
  { left: '64%', top: 6 * UNIT },
  { left: '93%', top: 9 * UNIT },
] as const;

/** A street in the evening, where one home has a video visit going. */
export function Street() {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.street} aria-hidden>
      {STARS.map((place) => (
        <View key={place.left} style={[styles.star, place]} />
      ))}
      <View style={styles.moon}>
        <Icon name="moon" color={colors.onHeader} size={size.iconLarge} />
      </View>
      <Neighbours houses={LEFT} mirrored />
      <View style={styles.home}>
        <Roof width={styles.homeWall.width} color={colors.page} />
        <View style={styles.homeWall}>
          <View style={styles.litWindow}>
            <Icon name="video" color={colors.onForward} size={size.icon} />
          </View>
        </View>
      </View>
      <Neighbours houses={RIGHT} />
    </View>
  );
}

function Neighbours({ houses, mirrored }: { houses: typeof LEFT | typeof RIGHT; mirrored?: boolean }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={cx(styles, 'neighbours', { mirrored })}>
      {houses.map(([width, height], index) => (
        <View key={index}>
          <Roof width={width * UNIT} color={colors.headerTrack} />
          <View style={[styles.wall, { width: width * UNIT, height: height * UNIT }]}>
            <View style={styles.window} />
            {width > height + 1 && <View style={styles.window} />}
          </View>
        </View>
      ))}
    </View>
  );
}

/** A box with no content and only its lower border coloured is a triangle. */
function Roof({ width, color }: { width: number; color: string }) {
  const borders = {
    borderLeftWidth: width / 2,
    borderRightWidth: width / 2,
    borderBottomWidth: Math.round(width * 0.4),
  };
  return <View style={[useStyles().roof, borders, { borderBottomColor: color }]} />;
}

const useStyles = themedStyles((colors) => ({
  street: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm, paddingTop: 5 * UNIT },
  star: {
    position: 'absolute',
    width: UNIT,
    height: UNIT,
    borderRadius: radius.round,
    backgroundColor: colors.headerTrack,
  },
  moon: { position: 'absolute', top: 0, left: '80%', opacity: 0.7 },
  neighbours: { flex: 1, flexDirection: 'row', alignItems: 'flex-end', gap: space.sm, opacity: 0.55 },
  mirrored: { flexDirection: 'row-reverse' },
  roof: { borderLeftColor: 'transparent', borderRightColor: 'transparent' },
  wall: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: space.sm,
    paddingTop: UNIT,
    backgroundColor: colors.headerTrack,
  },
  window: { width: 2 * UNIT, height: 3 * UNIT, borderRadius: space.xxs, backgroundColor: colors.onHeader },
  // Overlaps the edge, so that no seam shows between the house and the page.
  home: { marginBottom: -size.rule },
  homeWall: { width: 20 * UNIT, alignItems: 'center', paddingVertical: UNIT, backgroundColor: colors.page },
  litWindow: {
    width: 11 * UNIT,
    height: 11 * UNIT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.forward,
  },
}));
