import type { ReactNode } from 'react';
import { Controller, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { describeErrorCode } from '@/i18n/describeError';
import { Field, type FieldProps } from './Field';

interface FormFieldProps<Values extends FieldValues, Output> extends FieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A `Field` bound to react-hook-form. The form's validation messages are error codes. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  error,
  ...props
}: FormFieldProps<Values, Output>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <Field
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message ? describeErrorCode(fieldState.error.message) : error}
          {...props}
        />
      )}
    />
  );
}
