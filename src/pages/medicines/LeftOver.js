import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { isCounterOnly, MAX_ORDER_LINES } from '../../../rules/medicines';
import { lineSet } from '../../reducers/cart';
import { selectCart } from '../../selectors/cart';
import { Card } from '../../widgets/Card';
import { IconButton } from '../../widgets/IconButton';
import { Row } from '../../widgets/Row';

const reasonFor = medicine => {
  if (medicine && isCounterOnly(medicine)) return 'sale.counter_only';
  return medicine?.offers.length > 0 ? 'cart.elsewhere' : 'notStocked';
};

/** The lines that the chosen pharmacy cannot fill, each with the reason, and those set aside. */
export const LeftOver = ({ priced: { lines, prices, quote } }) => {
  const { t } = useTranslation('medicines');
  const dispatch = useDispatch();
  const { setAside } = useSelector(selectCart);
  const left = lines.filter(
    line => !quote?.items.some(item => item.medicineId === line.medicineId)
  );
  if (left.length + setAside.length === 0) return null;

  return (
    <Card isList title={t('cart.left')} meta={t('cart.leftHint')}>
      {left.map(line => (
        <Row
          key={line.medicineId}
          title={line.name}
          subtitle={t(reasonFor(prices.medicines.find(({ id }) => id === line.medicineId)))}
          trailing={
            <IconButton
              icon="delete"
              color="muted"
              label={t('cart.remove', { name: line.name })}
              onPress={() => dispatch(lineSet({ ...line, qty: 0 }))}
            />
          }
        />
      ))}
      {setAside.map(line => (
        <Row
          key={line.medicineId}
          title={line.name}
          subtitle={t('cart.setAside')}
          trailing={
            lines.length < MAX_ORDER_LINES && (
              <IconButton
                icon="add"
                color="primaryText"
                label={t('cart.add', { name: line.name })}
                onPress={() => dispatch(lineSet(line))}
              />
            )
          }
        />
      ))}
    </Card>
  );
};
