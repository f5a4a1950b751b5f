import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { Dish } from '@api/endpoints/dishes';
import { getErrorMessage } from '@api/errors';
import { ConfirmSheet, IconButton, showSuccessToast } from '@components/ui';
import { useDeleteDish } from '../hooks/useDeleteDish';

interface DeleteDishButtonProps {
  dish: Dish;
  onDeleted(): void;
}

export function DeleteDishButton({ dish, onDeleted }: DeleteDishButtonProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDeleteDish();

  function handleSuccess(): void {
    setIsConfirming(false);
    showSuccessToast('Dish deleted', dish.name);
    onDeleted();
  }

  return (
    <>
      <IconButton
        icon={Trash}
        label="Delete dish"
        onPress={() => {
          deletion.reset();
          setIsConfirming(true);
        }}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Delete this dish?"
        subtitle={dish.name}
        message="It comes off your menu. Past orders and statements stay as they are."
        confirmLabel="Yes, delete it"
        cancelLabel="Keep it"
        isDestructive
        loading={deletion.isPending}
        error={deletion.error && getErrorMessage(deletion.error)}
        onConfirm={() => deletion.mutate(dish, { onSuccess: handleSuccess })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
