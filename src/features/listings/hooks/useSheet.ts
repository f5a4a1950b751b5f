import { useState } from 'react';

interface SheetState<Subject> {
  /** Undefined until first opened. It outlasts `isVisible`, for the closing animation. */
  subject: Subject | undefined;
  /** Changes on each opening. As the sheet's `key`, it resets the sheet's state. */
  key: number;
  isVisible: boolean;
  open(subject: Subject): void;
  close(): void;
}

/** State for a sheet that is mounted on demand and edits `Subject`. */
export function useSheet<Subject>(): SheetState<Subject> {
  const [opening, setOpening] = useState<{ subject: Subject; key: number }>();
  const [isVisible, setIsVisible] = useState(false);

  return {
    subject: opening?.subject,
    key: opening?.key ?? 0,
    isVisible,
    open: subject => {
      setOpening({ subject, key: (opening?.key ?? 0) + 1 });
      setIsVisible(true);
    },
    close: () => setIsVisible(false),
  };
}
