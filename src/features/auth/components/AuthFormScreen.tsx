import type { ReactNode } from 'react';

import { AppBar, Button, PageIntroduction, ScrollScreen } from '@components/ui';
import type { PageIntroductionProps } from '@components/ui';

interface AuthFormScreenProps extends PageIntroductionProps {
  submitLabel: string;
  form: { isSubmitting: boolean; submit(): void };
  children: ReactNode;
}

/** The layout that the email, code and password forms share. */
export function AuthFormScreen({
  submitLabel,
  form,
  children,
  ...introduction
}: AuthFormScreenProps) {
  return (
    <ScrollScreen
      header={<AppBar />}
      footer={
        <Button
          label={submitLabel}
          loading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <PageIntroduction {...introduction} />
      {children}
    </ScrollScreen>
  );
}
