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
import { getDishChanges } from '../dishForm';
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
  // The dish as this form last saved or loaded it, without other phones' edits.
  const baselineRef = useRef(initialDish);

  return async ({ photo, ...request }) => {
    let dish =
      baselineRef.current ?? (await createDish(request, idempotencyKey));
    const changes = getDishChanges(dish, request);
    const isPhotoRemoved = photo === null && dish.photoUrl !== null;
    const baseline = {
      ...dish,
      ...request,
      co2PerPortionKg: dish.co2PerPortionKg,
      customCo2PerPortionKg: request.co2PerPortionKg,
    };

    if (Object.keys(changes).length > 0) {
      dish = await updateDish(dish.id, changes);
    }
    baselineRef.current = baseline;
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
