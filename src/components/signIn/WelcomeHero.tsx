import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { usePreferences } from '../../store/preferences';
import { FRAME_TEXT_SCALE, radius, size, space, themedStyles, useColors } from '../../theme';
import { Mark } from '../brand/Mark';
import { Icon, Text, Touchable } from '../common';
import { Street } from './Street';

export function WelcomeHero({ column }: { column: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();

  return (
    <LinearGradient colors={[colors.headerFrom, colors.headerTo]} style={styles.hero}>
      <View style={column}>
        <View style={styles.bar}>
          <View style={styles.markFrame}>
            <Mark size={size.iconHero} />
          </View>
          <Text
            variant="heading"
            style={[styles.words, styles.name]}
            maxFontSizeMultiplier={FRAME_TEXT_SCALE}
          >
            Hemstund
          </Text>
          <OtherLanguage />
        </View>
      </View>
      <View style={column}>
        <Text
          variant="title"
          role="heading"
          aria-level={1}
          centered
          style={styles.words}
          maxFontSizeMultiplier={FRAME_TEXT_SCALE}
        >
          {t('signIn.welcome.title')}
        </Text>
        <Text variant="secondary" centered style={styles.words}>
          {t('signIn.welcome.text')}
        </Text>
      </View>
      <Street />
    </LinearGradient>
  );
}

function OtherLanguage() {
  const { t, i18n } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const language = i18n.language === 'sv' ? 'en' : 'sv';
  return (
    <Touchable onPress={() => usePreferences.setState({ language })} style={styles.language}>
      <Icon name="globe" color={colors.onHeader} size={size.iconSmall} />
      <Text variant="label" style={styles.words} maxFontSizeMultiplier={FRAME_TEXT_SCALE}>
        {t(`profile.languages.${language}`)}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  hero: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: space.md,
    overflow: 'hidden',
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
    backgroundColor: colors.headerTo,
  },
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
  },
  markFrame: { padding: size.border, borderRadius: space.md, backgroundColor: colors.headerTrack },
  name: { flexGrow: 1 },
  words: { color: colors.onHeader },
  language: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
  },
}));
