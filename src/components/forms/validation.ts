import { setIn } from 'formik';
import type { FormikErrors } from 'formik';
import Joi from 'joi';
import { parsePrice } from '@utils/money';

const MAX_EMAIL_LENGTH = 254;
const INVALID_EMAIL_MESSAGE = "That doesn't look like an email address.";

/** Trims and lower-cases the address. */
export const emailSchema = Joi.string()
  .trim()
  .lowercase()
  .max(MAX_EMAIL_LENGTH)
  .email({ tlds: false })
  .required()
  .messages({
    'string.empty': 'Enter your email address.',
    'string.email': INVALID_EMAIL_MESSAGE,
    'string.max': INVALID_EMAIL_MESSAGE,
  });

/** Converts typed text to pence. Later `custom` rules receive the number. */
export const priceSchema = Joi.any()
  .required()
  .custom((text: string, helpers) =>
    text.trim() === ''
      ? helpers.error('any.required')
      : parsePrice(text) ?? helpers.error('price.invalid'),
  )
  .messages({
    'any.required': 'Enter a price.',
    'price.invalid': 'Enter a price in pounds and pence, like 4.50.',
  });

/** Returns the first message for each invalid field of `values`. */
export function validateValues<Values>(
  schema: Joi.ObjectSchema,
  values: Values,
): FormikErrors<Values> {
  const { error } = schema.validate(values, { abortEarly: false });
  return (error?.details ?? []).reduceRight<FormikErrors<Values>>(
    (errors, { path, message }) => setIn(errors, String(path[0]), message),
    {},
  );
}
