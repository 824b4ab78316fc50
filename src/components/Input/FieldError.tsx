import AppText from '../Text/AppText';

interface FieldErrorProps {
  message: string | null | undefined;
}

export default function FieldError({ message }: FieldErrorProps) {
  return message ? (
    <AppText role="alert" aria-live="polite" variant="label" tone="negative">
      {message}
    </AppText>
  ) : null;
}
