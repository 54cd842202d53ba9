import { useDispatch, useSelector } from 'react-redux';

import { needsPrescription } from '../../../rules/medicines';
import { useRecordChoice } from '../../hooks/useRecordChoice';
import { choiceMade } from '../../reducers/cart';
import { selectCart } from '../../selectors/cart';

/** A prescription counts only for the member whose record it is. */
export const usePrescription = (memberId, items = []) => {
  const dispatch = useDispatch();
  const { prescription } = useSelector(selectCart);
  const id = prescription && prescription.memberId === memberId ? prescription.id : undefined;
  const choice = useRecordChoice({
    memberId,
    type: 'prescription',
    onChoose: record => dispatch(choiceMade({ prescription: { id: record.id, memberId } })),
  });
  return {
    id,
    choice,
    isNeeded: needsPrescription(items),
    detach: () => dispatch(choiceMade({ prescription: null })),
  };
};
