import { useState } from 'react';

import { Button, ConfirmSheet } from '@components/ui';

interface UnratedButtonProps {
  onFinishLater(): void;
}

/** Explains that a business can join only after its first inspection. */
export function UnratedButton({ onFinishLater }: UnratedButtonProps) {
  const [sheetState, setSheetState] = useState<'closed' | 'open' | 'confirmed'>(
    'closed',
  );

  return (
    <>
      <Button
        label="We're not rated yet"
        variant="text"
        size="small"
        onPress={() => setSheetState('open')}
      />
      <ConfirmSheet
        isVisible={sheetState === 'open'}
        title="Join after your inspection"
        message="Every kitchen needs a rating from the council before it can sell. We've saved what you've entered on this phone, so come back when yours arrives. You can add your dishes in the meantime."
        confirmLabel="Finish later"
        cancelLabel="Enter a rating"
        onConfirm={() => setSheetState('confirmed')}
        onClose={() => setSheetState('closed')}
        onHidden={() => sheetState === 'confirmed' && onFinishLater()}
      />
    </>
  );
}
