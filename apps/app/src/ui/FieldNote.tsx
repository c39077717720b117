import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface Notes {
  hint?: string;
  error?: string | null;
}

/** What stands under a field: its error, or else its hint. */
export function FieldNote({ id, hint, error }: Notes & { id?: string }) {
  useAnnouncement(error);
  if (error) {
    return (
      <Text key="error" id={id} role="alert" variant="small" tone="danger">
        {error}
      </Text>
    );
  }
  return hint ? (
    <Text id={id} variant="small" tone="secondary">
      {hint}
    </Text>
  ) : null;
}
