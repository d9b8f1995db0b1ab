import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FRAME_TEXT_SCALE, radius, space, useColors, type IconName } from '../../theme';
import { errorText } from '../../utils/errorText';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const ICONS = {
  info: 'info',
  good: 'check-circle',
  warning: 'alert-triangle',
  error: 'alert-circle',
} as const;

interface Props extends PropsWithChildren {
  text: string;
  title?: string;
  kind?: keyof typeof ICONS;
  icon?: IconName;
  /** For a text that always stands there, and so is no news to announce. */
  quiet?: boolean;
  /** For a notice that does not scroll away, whose text may therefore grow only a little. */
  pinned?: boolean;
}

export function Notice({ text, title, kind = 'info', icon = ICONS[kind], quiet, pinned, children }: Props) {
  const { tones } = useColors();
  const live = { role: kind === 'error' ? 'alert' : 'status', 'aria-live': 'polite' } as const;
  const words = { tone: kind, maxFontSizeMultiplier: pinned ? FRAME_TEXT_SCALE : undefined };
  useAnnouncement(quiet ? null : [title, text].filter(Boolean).join('. '));

  return (
    <View style={[styles.notice, { backgroundColor: tones[kind].tint }]}>
      <View style={styles.row} {...(!quiet && live)}>
        <Icon name={icon} tone={kind} />
        <View style={styles.words}>
          {title ? (
            <Text variant="label" {...words}>
              {title}
            </Text>
          ) : null}
          <Text variant="secondary" {...words}>
            {text}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}

/** Says what went wrong and what to do. Draws nothing while there is no error. */
export function ErrorNotice({ error }: { error: unknown }) {
  return error ? <Notice kind="error" text={errorText(error)} /> : null;
}

export function EmergencyNotice() {
  const { t } = useTranslation();
  return <Notice quiet icon="phone" text={t('common.emergency')} />;
}

const styles = StyleSheet.create({
  notice: {
    alignSelf: 'stretch',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.tile,
  },
  row: { flexDirection: 'row', gap: space.md },
  words: { flex: 1 },
});
