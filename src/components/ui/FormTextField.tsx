import { useField } from 'formik';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps
  extends Omit<TextFieldProps, 'value' | 'onChangeText' | 'onBlur' | 'error'> {
  name: string;
}

/** A `TextField` bound to the formik field `name`. Its error shows after blur or submit. */
export function FormTextField({ name, ...textFieldProps }: FormTextFieldProps) {
  const [{ value }, { touched, error }, { setValue, setTouched }] =
    useField<string>(name);

  return (
    <TextField
      {...textFieldProps}
      value={value}
      error={touched ? error : undefined}
      onChangeText={text => setValue(text)}
      onBlur={() => setTouched(true)}
    />
  );
}
