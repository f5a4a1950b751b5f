import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { Vendor } from '@api/endpoints/vendor';
import { submitVerification } from '@api/endpoints/verification';
import { ApiError } from '@api/errors';
import { getServices } from '@services/registry';
import type { LocalPhoto } from '@services/types';

import type { Profile } from '../profileForm';

interface SubmissionRequest {
  profile: Profile;
  addedPhotos: LocalPhoto[];
  keptPhotoIds: string[];
}

export interface Submission {
  send(request: SubmissionRequest): Promise<Vendor>;
  /** From 0 to 1 during the upload, otherwise null. */
  progress: number | null;
  error: Error | null;
  /** The added photos that the last attempt reported as unusable. */
  invalidPhotos: LocalPhoto[];
}

/** Has the shape of the server's error for an unusable upload at `index`. */
function createMissingPhotoError(index: number): ApiError {
  const message =
    'The marked photo is no longer on this phone. Remove it and add it again.';
  return new ApiError(422, {
    code: 'photo_missing',
    message,
    fields: { photos: [message], [`photos.${index}`]: [message] },
  });
}

async function createFormData({
  profile,
  addedPhotos,
  keptPhotoIds,
}: SubmissionRequest): Promise<FormData> {
  const formData = new FormData();
  Object.entries(profile).forEach(([name, value]) =>
    formData.append(name, String(value)),
  );
  keptPhotoIds.forEach(id => formData.append('keptPhotoIds', id));
  for (const [index, photo] of addedPhotos.entries()) {
    try {
      await getServices().photos.appendToForm(formData, 'photos', photo);
    } catch {
      throw createMissingPhotoError(index);
    }
  }
  return formData;
}

export function useSubmission(): Submission {
  const [progress, setProgress] = useState(0);
  const { mutateAsync, isPending, error, variables } = useMutation({
    mutationFn: async (request: SubmissionRequest) => {
      setProgress(0);
      return submitVerification(await createFormData(request), event =>
        setProgress(event.progress ?? 0),
      );
    },
  });
  const fields = error instanceof ApiError ? error.fields : {};

  return {
    send: mutateAsync,
    progress: isPending ? progress : null,
    error,
    invalidPhotos:
      variables?.addedPhotos.filter(
        (_, index) => `photos.${index}` in fields,
      ) ?? [],
  };
}
