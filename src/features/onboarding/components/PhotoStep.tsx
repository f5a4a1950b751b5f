import ChefHat from 'lucide-react-native/icons/chef-hat';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import Soup from 'lucide-react-native/icons/soup';
import { useState } from 'react';

import { PhotoSheet } from '@components/photos/PhotoSheet';
import {
  Field,
  ListCard,
  ListRow,
  QueryBoundary,
  SectionHeader,
} from '@components/ui';
import { formatCount } from '@utils/text';

import type { PhotoSelection } from '../draft';
import type { OnboardingForm } from '../hooks/useOnboardingForm';
import { MAX_PHOTO_COUNT, MIN_PHOTO_COUNT } from '../steps';
import { PhotoGrid } from './PhotoGrid';

function describePhotoCount(count: number): string {
  if (count === 0) {
    return `You need at least ${MIN_PHOTO_COUNT}.`;
  }
  const addedText = `${formatCount(count, 'photo')} added.`;
  if (count < MIN_PHOTO_COUNT) {
    return `${addedText} ${MIN_PHOTO_COUNT - count} more to go.`;
  }
  return count < MAX_PHOTO_COUNT
    ? `${addedText} That's enough, or add up to ${MAX_PHOTO_COUNT}.`
    : `${addedText} That's the most we can take.`;
}

interface PhotoStepProps {
  onboarding: OnboardingForm;
}

export function PhotoStep({ onboarding }: PhotoStepProps) {
  const { form, keptPhotos, submittedPhotosQuery, submission } = onboarding;
  const { addedPhotos, removedPhotoIds } = form.values.photos;
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function updateSelection(changes: Partial<PhotoSelection>): void {
    form.setFieldValue('photos', { ...form.values.photos, ...changes });
  }

  const photos = [
    ...keptPhotos.map(({ id, url }) => ({
      uri: url,
      isInvalid: false,
      onRemove: () =>
        updateSelection({ removedPhotoIds: [...removedPhotoIds, id] }),
    })),
    ...addedPhotos.map((photo, index) => ({
      uri: photo.uri,
      isInvalid: submission.invalidPhotos.some(({ uri }) => uri === photo.uri),
      onRemove: () =>
        updateSelection({
          addedPhotos: addedPhotos.filter((_, other) => other !== index),
        }),
    })),
  ];

  return (
    <>
      <QueryBoundary
        query={submittedPhotosQuery}
        errorTitle="We couldn't load your photos"
      >
        {() => (
          <Field
            label="Photos"
            isLabelHidden
            hint={describePhotoCount(photos.length)}
            error={form.getError('photos')}
          >
            <PhotoGrid
              photos={photos}
              disabled={form.isSubmitting}
              onAdd={() => setIsSheetVisible(true)}
            />
          </Field>
        )}
      </QueryBoundary>
      <SectionHeader title="What we look for" />
      <ListCard>
        <ListRow
          icon={ChefHat}
          title="Where you cook"
          subtitle="Worktops, hobs and sinks"
        />
        <ListRow
          icon={Refrigerator}
          title="Where you store food"
          subtitle="Fridges and dry stores"
        />
        <ListRow
          icon={Soup}
          title="What you serve"
          subtitle="A dish, packed to go"
        />
      </ListCard>
      <PhotoSheet
        isVisible={isSheetVisible}
        title="Kitchen photos"
        subtitle={describePhotoCount(photos.length)}
        limit={MAX_PHOTO_COUNT - photos.length}
        onAdd={newPhotos =>
          updateSelection({ addedPhotos: [...addedPhotos, ...newPhotos] })
        }
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
