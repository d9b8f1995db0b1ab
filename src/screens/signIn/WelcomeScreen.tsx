import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Card, EmergencyNotice, OfflineBanner } from '../../components/common';
import { EdgeFade } from '../../components/common/EdgeFade';
import { AboutLinks } from '../../components/signIn/AboutLinks';
import { FactRow } from '../../components/signIn/Fact';
import { SignInOutcome } from '../../components/signIn/SignInOutcome';
import { WelcomeHero } from '../../components/signIn/WelcomeHero';
import type { SignedOutProps } from '../../navigation/routes';
import { startSignIn } from '../../services/signIn';
import { useConnection } from '../../store/connection';
import { useSignIn } from '../../store/signIn';
import { size, space, themedStyles } from '../../theme';

export function WelcomeScreen({ navigation }: SignedOutProps<'Welcome'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const online = useConnection(({ status }) => status === 'online');
  const underWay = useSignIn(({ attempt }) => attempt !== null);

  useEffect(() => {
    if (underWay) navigation.navigate('SignIn');
  }, [underWay, navigation]);

  return (
    <View role="main" style={[styles.page, { paddingBottom: insets.bottom }]}>
      <View style={[styles.statusBar, { height: insets.top }]} />
      <ScrollView style={styles.page} contentContainerStyle={styles.content} bounces={false}>
        <WelcomeHero column={styles.column} />
        <View style={styles.banner}>
          <OfflineBanner />
        </View>
        <View style={[styles.column, styles.body]}>
          <Card>
            <FactRow name="noReferral" />
            <FactRow name="privateCare" />
          </Card>
          <EmergencyNotice />
        </View>
        <AboutLinks />
      </ScrollView>
      <View>
        <EdgeFade />
      </View>
      <ScrollView
        style={styles.footer}
        contentContainerStyle={[styles.column, styles.actions]}
        bounces={false}
      >
        <SignInOutcome />
        <Button label={t('signIn.withEid')} needsConnection onPress={() => startSignIn('this_device')} />
        {online && (
          <Button
            kind="text"
            compact
            label={t('signIn.use.other_device')}
            onPress={() => startSignIn('other_device')}
          />
        )}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  statusBar: { backgroundColor: colors.headerFrom },
  content: { flexGrow: 1 },
  column: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  banner: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  body: { gap: space.md, paddingTop: space.lg, paddingBottom: space.xs },
  // With large text a long message would otherwise push the buttons off a small screen.
  footer: { flexGrow: 0, maxHeight: '70%' },
  actions: { paddingVertical: space.sm },
}));
