import {
  type Control,
  type FieldValues,
  type Path,
  useController,
} from 'react-hook-form';

import TextField, { type TextFieldProps } from './TextField';

interface FormFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: Path<Values>;
}

/** A `TextField` of a react-hook-form form. Its own error precedes `error`. */
export default function FormField<Values extends FieldValues>({
  control,
  name,
  error,
  ...fieldProps
}: FormFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message ?? error}
      {...fieldProps}
    />
  );
}
