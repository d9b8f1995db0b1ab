import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  cx,
  FRAME_TEXT_SCALE,
  radius,
  size,
  softShadow,
  space,
  themedStyles,
  useColors,
  type IconName,
} from '../../theme';
import { CountBadge } from './Badge';
import { EdgeFade } from './EdgeFade';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Makes a tab's `tabBarIcon` option. */
export const tabIcon = (name: IconName) =>
  function TabIcon({ color }: { color: string }) {
    return <Icon name={name} color={color} />;
  };

/** Reads each tab's `title`, `tabBarIcon` and `tabBarBadge`. It takes its own room, so it covers nothing. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { tones } = useColors();
  const styles = useStyles();

  return (
    <View style={[styles.dock, { paddingBottom: Math.max(insets.bottom, space.md) }]}>
      <EdgeFade />
      <View role="tablist" style={styles.pill}>
        {state.routes.map((route, index) => {
          const {
            title: label = route.name,
            tabBarIcon,
            tabBarBadge,
          } = descriptors[route.key]?.options ?? {};
          const focused = index === state.index;
          const tone = focused ? 'primary' : 'neutral';
          const open = () => {
            const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!event.defaultPrevented) navigation.navigate(route.name, route.params);
          };
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={focused}
              aria-label={tabBarBadge ? t('common.unread', { label, amount: tabBarBadge }) : label}
              onPress={open}
              style={cx(styles, 'tab', { focused })}
            >
              {tabBarIcon?.({ focused, color: tones[tone].ink, size: size.icon })}
              <Text variant="badge" tone={tone} numberOfLines={1} maxFontSizeMultiplier={FRAME_TEXT_SCALE}>
                {label}
              </Text>
              {tabBarBadge ? (
                <View style={styles.badge}>
                  <CountBadge count={tabBarBadge} />
                </View>
              ) : null}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  dock: {
    alignItems: 'center',
    paddingHorizontal: space.md,
    paddingTop: space.xs,
    backgroundColor: colors.page,
  },
  pill: {
    width: '100%',
    maxWidth: size.column - space.xxl,
    minHeight: size.tabBar,
    flexDirection: 'row',
    padding: space.xs,
    borderRadius: radius.round,
    borderWidth: size.rule,
    borderColor: colors.rule,
    backgroundColor: colors.card,
    ...softShadow(colors),
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
  },
  focused: { backgroundColor: colors.tones.primary.tint },
  badge: { position: 'absolute', top: space.xxs, left: '50%', marginLeft: space.sm },
}));
