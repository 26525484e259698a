import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { Field, type FieldProps } from './field';

interface FormFieldProps<Values extends FieldValues, Output> extends Omit<FieldProps, 'value'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A field bound to a text value of a react-hook-form form, with its error and its focus. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  onBlur,
  ...props
}: FormFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur: markTouched },
    fieldState,
  } = useController({ control, name });

  return (
    <Field
      ref={ref}
      value={typeof value === 'string' ? value : ''}
      error={fieldState.error?.message}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      onBlur={(event) => {
        markTouched();
        onBlur?.(event);
      }}
      {...props}
    />
  );
}
