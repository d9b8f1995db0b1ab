import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { size, space, useColors, type IconName, type Tone } from '../../theme';
import { errorText } from '../../utils/errorText';
import { Button } from './Button';
import { Halo } from './Halo';
import { IconTile } from './Icon';
import { Heading, Text } from './Text';

export function LoadingState() {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.state}>
      <ActivityIndicator size="large" color={colors.primary} aria-label={t('common.loading')} />
    </View>
  );
}

interface EmptyProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  text?: string;
}

/** Says why there is nothing to show, or how something ended. Its children are the way forward. */
export function EmptyState({ icon, tone, title, text, children }: EmptyProps) {
  return (
    <View style={styles.state}>
      {tone === 'good' ? (
        <Halo icon={icon} tone={tone} breathing={false} />
      ) : (
        <IconTile icon={icon} tone={tone} hero />
      )}
      <View style={styles.words}>
        <Heading centered>{title}</Heading>
        {text ? (
          <Text tone="neutral" centered>
            {text}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState icon="cloud-off" tone="error" title={t('common.loadFailed')} text={errorText(error)}>
      <Button kind="secondary" icon="refresh-cw" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

interface QueryProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
  /** Shown when the data is an empty list. */
  empty?: ReactNode;
}

/** Draws a query's data, or its loading, error or empty state. Data already at hand outlasts a failed refresh. */
export function QueryView<Data>({ query: { data, error, refetch }, empty, children }: QueryProps<Data>) {
  if (data === undefined) return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
  return empty && Array.isArray(data) && data.length === 0 ? empty : children(data);
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  words: { gap: space.xs, width: '100%', maxWidth: size.dialog, paddingHorizontal: space.sm },
});
