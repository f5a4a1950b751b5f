import { useFormik } from 'formik';
import type { FormikHelpers, FormikValues } from 'formik';
import Joi from 'joi';
import { useRef, useState } from 'react';
import { ApiError, getErrorMessage } from '@api/errors';
import { showErrorToast } from '@components/ui';
import { validateValues } from './validation';

type FieldName<Values> = keyof Values & string;

type TextFieldName<Values> = {
  [Name in FieldName<Values>]: Values[Name] extends string ? Name : never;
}[FieldName<Values>];

interface FormOptions<Values, Output> {
  initialValues: Values;
  schema: Joi.ObjectSchema<Output>;
  /** Receives the values as converted by `schema`. A rejection is displayed. */
  onSubmit(output: Output, helpers: FormikHelpers<Values>): Promise<unknown>;
  /** Maps a server field name or error code to the form field that shows it. */
  serverFieldNames?: Record<string, FieldName<Values>>;
}

interface InputProps {
  value: string;
  error: string | undefined;
  onChangeText(text: string): void;
  onBlur(): void;
}

export type Form<Values extends FormikValues> = ReturnType<
  typeof useFormik<Values>
> & {
  /** Submits the form, unless a submission is in progress. */
  submit(): void;
  getError(name: FieldName<Values>): string | undefined;
  getInputProps(name: TextFieldName<Values>): InputProps;
};

interface ServerErrors<Values> {
  submittedValues: Values;
  messages: Record<string, string>;
}

/** Formik with joi validation and the server's field errors. */
export function useForm<Values extends FormikValues, Output = Values>({
  initialValues,
  schema,
  onSubmit,
  serverFieldNames = {},
}: FormOptions<Values, Output>): Form<Values> {
  // Held outside formik, whose validation replaces all errors on each change.
  const [serverErrors, setServerErrors] = useState<ServerErrors<Values>>();
  const isSubmittingRef = useRef(false);

  function showSubmitError(error: unknown, submittedValues: Values): void {
    const fields =
      error instanceof ApiError
        ? { [error.code]: [error.message], ...error.fields }
        : {};
    const entries = Object.entries(fields)
      .map(([name, messages]) => [serverFieldNames[name] ?? name, messages[0]])
      .filter(([name]) => name in submittedValues);
    if (entries.length === 0) {
      showErrorToast(getErrorMessage(error));
    }
    setServerErrors({ submittedValues, messages: Object.fromEntries(entries) });
  }

  const formik = useFormik<Values>({
    initialValues,
    validate: values => validateValues(schema, values),
    onSubmit: async (values, helpers) => {
      setServerErrors(undefined);
      try {
        await onSubmit(Joi.attempt(values, schema), helpers);
      } catch (error) {
        showSubmitError(error, values);
      }
    },
  });

  function submit(): void {
    if (!isSubmittingRef.current) {
      isSubmittingRef.current = true;
      formik.submitForm().finally(() => {
        isSubmittingRef.current = false;
      });
    }
  }

  function getError(name: FieldName<Values>): string | undefined {
    const { value, touched, error } = formik.getFieldMeta(name);
    if (error && (formik.submitCount > 0 || (touched && value !== ''))) {
      return error;
    }
    return serverErrors?.submittedValues[name] === value
      ? serverErrors?.messages[name]
      : undefined;
  }

  function getInputProps(name: TextFieldName<Values>): InputProps {
    return {
      value: formik.values[name],
      error: getError(name),
      onChangeText: text => formik.setFieldValue(name, text),
      onBlur: () => formik.setFieldTouched(name),
    };
  }

  return { ...formik, submit, getError, getInputProps };
}
