import { Text, type TextProps } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface FieldErrorProps extends Pick<TextProps, 'align' | 'style'> {
  message: string | null | undefined;
}

export function FieldError({ message, ...textProps }: FieldErrorProps) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }

  return (
    <Text
      role="alert"
      variant="label"
      weight="medium"
      tone="danger"
      {...textProps}
    >
      {message}
    </Text>
  );
}
