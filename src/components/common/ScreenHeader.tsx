import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cx, FRAME_TEXT_SCALE, radius, size, space, themedStyles, useColors } from '../../theme';
import { IconButton } from './Button';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A tab's own screen: a large title, no back arrow, and the tab bar below it. */
  root?: boolean;
  step?: { current: number; total: number };
  /** Replaces going back; `null` removes the arrow. */
  onBack?: (() => void) | null;
  /** Shows a spinner while what is on screen is being refreshed. */
  refreshing?: boolean;
  /** Stands at the right of the title: an `IconButton` coloured `onHeader`. */
  headerAction?: ReactNode;
}

export function ScreenHeader({
  title,
  root,
  step,
  onBack,
  column,
  ...props
}: HeaderProps & { column: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const colors = useColors();
  const styles = useStyles();
  const subtitle = step ? t('common.step', step) : props.subtitle;
  const words = {
    centered: !root,
    numberOfLines: 2,
    style: styles.words,
    maxFontSizeMultiplier: FRAME_TEXT_SCALE,
  };

  return (
    <LinearGradient
      colors={[colors.headerFrom, colors.headerTo]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.header, { paddingTop: insets.top }]}
    >
      <View style={styles.glow} />
      <View style={column}>
        <View style={cx(styles, 'bar', { root })}>
          {!root && (
            <View style={styles.side}>
              {onBack !== null && (
                <IconButton
                  icon="arrow-left"
                  label={t('common.back')}
                  color={colors.onHeader}
                  onPress={onBack ?? navigation.goBack}
                />
              )}
            </View>
          )}
          <View style={styles.titles}>
            <Text variant={root ? 'title' : 'heading'} role="heading" aria-level={1} {...words}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="secondary" {...words}>
                {subtitle}
              </Text>
            ) : null}
            {step && <StepTrack {...step} />}
          </View>
          <View style={styles.side}>
            {props.refreshing && (
              <ActivityIndicator color={colors.onHeader} aria-label={t('common.updating')} />
            )}
            {props.headerAction}
          </View>
        </View>
      </View>
    </LinearGradient>
  );
}

function StepTrack({ current, total }: { current: number; total: number }) {
  const styles = useStyles();
  return (
    <View style={styles.steps}>
      {Array.from({ length: total }, (_, index) => (
        <View key={index} style={cx(styles, 'step', { reached: index < current })} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  header: {
    overflow: 'hidden',
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
    backgroundColor: colors.headerTo,
  },
  glow: {
    position: 'absolute',
    right: -space.xxl,
    bottom: -size.tileHero,
    width: size.tileHero * 2,
    height: size.tileHero * 2,
    borderRadius: radius.round,
    backgroundColor: colors.headerGlow,
  },
  bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.sm, paddingVertical: space.md },
  root: { minHeight: size.rootHeader, paddingLeft: space.xl, paddingTop: space.lg, paddingBottom: space.xl },
  side: {
    minWidth: size.touch,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  titles: { flex: 1 },
  words: { color: colors.onHeader },
  steps: { flexDirection: 'row', justifyContent: 'center', gap: space.xs, marginTop: space.sm },
  step: {
    width: space.xxl,
    height: size.track,
    borderRadius: radius.round,
    backgroundColor: colors.headerTrack,
  },
  reached: { backgroundColor: colors.onHeader },
}));
