import { useFormat } from '../localization/useFormat';
import { Row } from './Row';

/** A Row that shows a phone number, and hands it to `onDial`. */
export const CallRow = ({ phone, onDial, ...row }) => {
  const format = useFormat();

  return (
    <Row
      icon="call"
      trailing={format.phone(phone)}
      hasChevron={false}
      onPress={() => onDial(phone)}
      {...row}
    />
  );
};
