import { nanoid } from 'nanoid';
import { useRef, useState } from 'react';
import {
  createDish,
  deleteDishPhoto,
  updateDish,
  uploadDishPhoto,
} from '@api/endpoints/dishes';
import type { Dish } from '@api/endpoints/dishes';
import { ApiError } from '@api/errors';
import { getServices } from '@services/registry';
import type { LocalPhoto } from '@services/types';
import { findEditedFields } from '../dishForm';
import type { DishSubmission } from '../dishForm';
import { cacheDish } from './useDishes';

async function createPhotoForm(photo: LocalPhoto): Promise<FormData> {
  const form = new FormData();
  try {
    await getServices().photos.appendToForm(form, 'photo', photo);
  } catch {
    const message = 'That photo is no longer on this phone. Add it again.';
    throw new ApiError(422, {
      code: 'photo_missing',
      message,
      fields: { photo: [message] },
    });
  }
  return form;
}

/**
 * Returns a function that saves the details and then the photo. After a
 * failure it can be called again, and does not create a second dish.
 */
export function useSaveDish(
  initialDish: Dish | undefined,
): (submission: DishSubmission) => Promise<Dish> {
  const [idempotencyKey] = useState(() => nanoid());
  const originalDishRef = useRef(initialDish);
  // Only edited fields are sent, which preserves another phone's edits to the
  // rest. A field stays in the set, since a failed attempt may have applied it.
  const [editedFieldNames] = useState(() => new Set<string>());

  return async ({ photo, ...request }) => {
    originalDishRef.current ??= await createDish(request, idempotencyKey);
    let dish = originalDishRef.current;
    const isPhotoRemoved = photo === null && dish.photoUrl !== null;

    findEditedFields(dish, request).forEach(name => editedFieldNames.add(name));
    if (editedFieldNames.size > 0) {
      const edits = Object.entries(request).filter(([name]) =>
        editedFieldNames.has(name),
      );
      dish = await updateDish(dish.id, Object.fromEntries(edits));
    }
    cacheDish(dish);

    if (isPhotoRemoved) {
      dish = await deleteDishPhoto(dish.id);
    } else if (photo !== null && typeof photo === 'object') {
      dish = await uploadDishPhoto(dish.id, await createPhotoForm(photo));
    }
    cacheDish(dish);
    return dish;
  };
}
