import Joi from 'joi';
import type { ViewProps } from 'react-native';

import type { Vendor } from '@api/endpoints/vendor';
import type { BusinessDetails } from '@api/endpoints/verification';
import type { Form } from '@components/forms';
import { formatPhoneNumber } from '@utils/phone';

const REGISTER_URL_PATTERN =
  /^.*ratings\.food\.gov\.uk\/business\/(?:en-GB\/)?(\d+).*$/i;

export const HYGIENE_RATING_LABELS = [
  'Urgent improvement necessary',
  'Major improvement necessary',
  'Improvement necessary',
  'Generally satisfactory',
  'Good',
  'Very good',
];

export interface Profile extends BusinessDetails {
  hygieneRating: number;
  hygieneRegisterId: string;
}

/** A `Profile` as it is being typed. */
export interface ProfileValues extends Omit<Profile, 'city' | 'hygieneRating'> {
  city: Profile['city'] | null;
  hygieneRating: number | null;
}

export interface ProfileFieldsProps {
  form: Pick<
    Form<ProfileValues>,
    'values' | 'getError' | 'getInputProps' | 'submit'
  > & {
    setFieldValue(name: keyof ProfileValues, value: unknown): unknown;
  };
  /** From `useScrollToError`. */
  trackFields(...names: (keyof ProfileValues)[]): ViewProps['onLayout'];
}

function createTextSchema(emptyMessage: string): Joi.StringSchema {
  return Joi.string()
    .trim()
    .required()
    .messages({ 'string.empty': emptyMessage });
}

/** The server owns the rules for lengths, postcodes and phone numbers. */
export const businessKeys = {
  businessName: createTextSchema('Enter the name your customers know you by.'),
  cuisine: createTextSchema('Tell us what kind of food you make.'),
  phone: createTextSchema('Enter a phone number we can reach you on.'),
  address: createTextSchema('Enter the address customers collect from.'),
  postcode: createTextSchema('Enter your postcode.'),
  city: Joi.string()
    .required()
    .messages({ 'string.base': 'Choose your city.' }),
};

const REGISTER_ID_MESSAGE =
  'Use the number from your page on the food hygiene register, like 1234567.';

export const hygieneKeys = {
  hygieneRating: Joi.number()
    .required()
    .messages({ 'number.base': 'Choose your rating.' }),
  hygieneRegisterId: createTextSchema(REGISTER_ID_MESSAGE)
    .replace(/\s/g, '')
    .replace(REGISTER_URL_PATTERN, '$1')
    .pattern(/^\d{1,8}$/)
    .messages({ 'string.pattern.base': REGISTER_ID_MESSAGE }),
};

/** The vendor's latest details, including a change that is not approved yet. */
export function getProfileValues(vendor: Vendor): ProfileValues {
  const reviewedDetails = vendor.pendingChange ?? vendor;
  return {
    businessName: vendor.businessName ?? '',
    cuisine: vendor.cuisine ?? '',
    phone: formatPhoneNumber(vendor.phone ?? ''),
    address: reviewedDetails.address ?? '',
    postcode: reviewedDetails.postcode ?? '',
    city: reviewedDetails.city,
    hygieneRating: reviewedDetails.hygieneRating,
    hygieneRegisterId: reviewedDetails.hygieneRegisterId ?? '',
  };
}
