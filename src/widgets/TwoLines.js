import { Meta, Text } from './Text';

/** A table cell with a name and a quiet line under it. */
export const TwoLines = ({ title, subtitle, ...look }) => (
  <>
    <Text bold {...look}>
      {title}
    </Text>
    <Meta>{subtitle}</Meta>
  </>
);
