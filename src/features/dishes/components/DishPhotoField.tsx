import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import type { Category } from '@api/endpoints/dishes';
import { PhotoSheet } from '@components/photos/PhotoSheet';
import { Button, DishImage, Field, Row } from '@components/ui';
import type { DishPhoto } from '../dishForm';

interface DishPhotoFieldProps {
  category: Category;
  value: DishPhoto;
  error: string | undefined;
  onChange(photo: DishPhoto): void;
}

export function DishPhotoField({
  category,
  value,
  error,
  onChange,
}: DishPhotoFieldProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const photoUrl = typeof value === 'string' ? value : value?.uri;

  return (
    <Field label="Photo" isLabelHidden error={error}>
      <Row wrap gap="lg">
        <DishImage category={category} photoUrl={photoUrl} size={88} />
        <Button
          label={value ? 'Change photo' : 'Add a photo'}
          icon={Camera}
          variant="outline"
          size="small"
          onPress={() => setIsSheetVisible(true)}
        />
      </Row>
      <PhotoSheet
        isVisible={isSheetVisible}
        title="Dish photo"
        subtitle="Customers see it beside your listing."
        limit={1}
        onAdd={([photo]) => onChange(photo)}
        onRemove={value === null ? undefined : () => onChange(null)}
        onClose={() => setIsSheetVisible(false)}
      />
    </Field>
  );
}
