import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { problemText } from '../../utils/errorText';
import { TextField, type TextFieldProps } from './TextField';

interface Props<Values extends FieldValues, Parsed> extends TextFieldProps {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
}

/** A text field bound to a react-hook-form field. `error` adds a sentence that the schema cannot know. */
export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  error,
  ...props
}: Props<Values, Parsed>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const problem = fieldState.error?.message;
  return (
    <TextField
      {...props}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={problem ? problemText(problem) : error}
    />
  );
}
