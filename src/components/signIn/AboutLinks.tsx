import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../common';

const PAGES = ['Terms', 'Privacy', 'Contact'] as const;

export function AboutLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.links}>
      {PAGES.map((page) => (
        <Button
          key={page}
          kind="text"
          compact
          label={t(`about.links.${page}`)}
          onPress={() => navigation.navigate(page)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
