import { Stack } from './Layout';
import { Note } from './Note';
import { Meta, TextOr } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** A control with its label above, and its error or hint below. */
export const Labelled = ({ label, error, hint, grow, children }) => {
  useAnnouncement(error);
  return (
    <Stack gap="tiny" grow={grow}>
      <TextOr variant="meta" bold>
        {label}
      </TextOr>
      {children}
      {error ? <Note role="alert" icon="error" color="danger" text={error} /> : <Meta>{hint}</Meta>}
    </Stack>
  );
};
