import { useFormat } from '../localization/useFormat';
import { TwoLines } from './TwoLines';

/** A table cell with a time over its day. */
export const TimeCell = ({ when, now }) => {
  const format = useFormat();
  return <TwoLines title={format.time(when)} subtitle={format.relativeDay(when, now)} />;
};
