import { Meta, Text } from './Text';

/** A name with a quiet line under it. */
export const TwoLines = ({ title, subtitle, ...look }) => (
  <>
    <Text bold {...look}>
      {title}
    </Text>
    <Meta>{subtitle}</Meta>
  </>
);
