import Joi from 'joi';

import { ApiError } from '@api/errors';

import type { PhotoSelection } from './draft';
import { businessKeys, hygieneKeys } from './profileForm';
import type { Profile } from './profileForm';

export const MIN_PHOTO_COUNT = 3;
export const MAX_PHOTO_COUNT = 10;

export interface Application extends Profile {
  photos: PhotoSelection;
}

export const STEPS = [
  {
    name: 'business',
    title: 'Tell us about your kitchen',
    message: 'Three quick steps. We save as you go, so you can stop any time.',
    fieldNames: Object.keys(businessKeys),
  },
  {
    name: 'hygiene',
    title: 'Your food hygiene rating',
    message:
      "It's the number on your green window sticker. Customers see it beside your meals.",
    fieldNames: Object.keys(hygieneKeys),
  },
  {
    name: 'photos',
    title: 'Show us your kitchen',
    message: `Add ${MIN_PHOTO_COUNT} to ${MAX_PHOTO_COUNT} photos of your kitchen and food. Only our reviewers see them.`,
    fieldNames: ['photos'],
  },
] as const;

type StepName = (typeof STEPS)[number]['name'];

/** Validates the fields of `stepName` and of the steps before it. */
export function createStepSchema(
  stepName: StepName,
  countKeptPhotos: (selection: PhotoSelection) => number,
): Joi.ObjectSchema<Application> {
  const photos = Joi.any()
    .custom((selection: PhotoSelection, helpers) =>
      selection.addedPhotos.length + countKeptPhotos(selection) <
      MIN_PHOTO_COUNT
        ? helpers.error('photos.min')
        : selection,
    )
    .messages({ 'photos.min': `Add at least ${MIN_PHOTO_COUNT} photos.` });

  return Joi.object<Application>({
    ...businessKeys,
    ...(stepName !== 'business' && hygieneKeys),
    ...(stepName === 'photos' && { photos }),
  }).unknown();
}

/** Returns the index of the first step that has a field named in `error`, or -1. */
export function findInvalidStepIndex(error: unknown): number {
  return STEPS.findIndex(({ fieldNames }) =>
    fieldNames.some(name => error instanceof ApiError && name in error.fields),
  );
}
