import { countCharacters } from '@hemstund/contract';
import { useId, type Ref } from 'react';
import { View, type TextInput as NativeInput, type TextInputProps } from 'react-native';
import { TextInput } from 'react-native-paper';
import { noteTouch } from '../../services/activity';
import { cx, radius, size, space, themedStyles, typeScale, useColors } from '../../theme';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

type InputProps = Omit<TextInputProps, 'style' | `${string}Color`>;

export interface TextFieldProps extends InputProps {
  label: string;
  hint?: string;
  error?: string | null;
  /** Shows a counter. Typing past the limit is allowed, so that pasted text is never cut. */
  maxCharacters?: number;
  ref?: Ref<NativeInput>;
}

export function TextField({ label, hint, error, maxCharacters, ...input }: TextFieldProps) {
  const styles = useStyles();
  const { tones } = useColors();
  const helpId = useId();
  const help = error ?? hint;
  const length = countCharacters(input.value ?? '');
  useAnnouncement(error ?? null);

  return (
    <View style={styles.field}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <TextInput
        {...input}
        // A phone's keyboard is outside the app, so typing would otherwise not count as activity.
        onChange={noteTouch}
        mode="outlined"
        activeOutlineColor={tones.info.ink}
        error={Boolean(error)}
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={help ? helpId : undefined}
        style={cx(styles, 'input', { readOnly: input.readOnly })}
        contentStyle={input.multiline && styles.textArea}
        outlineStyle={styles.outline}
      />
      <View style={styles.below}>
        <View style={styles.help} aria-live="polite">
          {help ? (
            <Text id={helpId} variant="secondary" tone={error ? 'error' : undefined}>
              {help}
            </Text>
          ) : null}
        </View>
        {maxCharacters !== undefined && (
          <Text variant="secondary" tone={length > maxCharacters ? 'error' : undefined}>
            {length}/{maxCharacters}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: space.xs },
  input: { backgroundColor: colors.card },
  readOnly: { backgroundColor: colors.tones.neutral.tint },
  textArea: {
    lineHeight: typeScale.body.lineHeight,
    minHeight: size.textArea,
    paddingTop: space.md,
    paddingBottom: space.md,
  },
  outline: { borderRadius: radius.tile },
  below: { flexDirection: 'row', gap: space.md },
  help: { flex: 1 },
}));
