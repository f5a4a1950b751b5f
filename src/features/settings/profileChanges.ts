import type { VendorUpdate } from '@api/endpoints/vendor';
import type { Profile, ProfileValues } from '@features/onboarding/profileForm';

type FieldName = keyof Profile;

const IMMEDIATE_FIELD_NAMES: FieldName[] = ['businessName', 'cuisine', 'phone'];
const REVIEWED_FIELD_NAMES: FieldName[] = [
  'address',
  'postcode',
  'city',
  'hygieneRating',
  'hygieneRegisterId',
];

export function hasReviewedChange(
  values: ProfileValues,
  initialValues: ProfileValues,
): boolean {
  return REVIEWED_FIELD_NAMES.some(
    name => values[name] !== initialValues[name],
  );
}

/** Leaves out unchanged fields, so that an edit on another phone is not overwritten. */
export function getProfileChanges(
  profile: Profile,
  initialValues: ProfileValues,
): VendorUpdate {
  const fieldNames = [
    ...IMMEDIATE_FIELD_NAMES.filter(
      name => profile[name] !== initialValues[name],
    ),
    ...(hasReviewedChange(profile, initialValues) ? REVIEWED_FIELD_NAMES : []),
  ];
  return Object.fromEntries(fieldNames.map(name => [name, profile[name]]));
}
