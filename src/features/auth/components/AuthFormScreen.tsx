import type { ReactNode } from 'react';

import { AppBar, Button, PageIntroduction, ScrollScreen } from '@components/ui';

interface AuthFormScreenProps {
  title: string;
  message: string;
  submitLabel: string;
  form: { isSubmitting: boolean; submit(): void };
  children: ReactNode;
}

/** The layout that the email, code and password forms share. */
export function AuthFormScreen({
  title,
  message,
  submitLabel,
  form,
  children,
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
      <PageIntroduction title={title} message={message} />
      {children}
    </ScrollScreen>
  );
}
