import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { offerWhen } from '../../../rules/cart';
import { isOrderable } from '../../../rules/medicines';
import { lineTotalPaise } from '../../../rules/pricing';
import { useMedicineQuery } from '../../api/medicines';
import { useCityChoice } from '../../hooks/useCityChoice';
import { formatRupees } from '../../localization/formatRupees';
import { choiceMade } from '../../reducers/cart';
import { SCREENS } from '../../screenNames';
import { selectCart } from '../../selectors/cart';
import { selectPosition } from '../../selectors/device';
import { AppFrame } from '../../widgets/AppFrame';
import { Button } from '../../widgets/Button';
import { Inline } from '../../widgets/Layout';
import { Loaded } from '../../widgets/Loaded';
import { PageScroll } from '../../widgets/PageScroll';
import { useForm } from '../../widgets/useForm';
import { useIsOnline } from '../../widgets/useIsOnline';
import { Alternatives } from './Alternatives';
import { MedicineSummary } from './MedicineSummary';
import { PackStepper } from './PackStepper';
import { PharmacyOffers } from './PharmacyOffers';
import { useCartLine } from './useCartLine';

/** Draws what the list already knew of the medicine while the rest is on its way. */
export const MedicinePage = ({ navigation, route }) => {
  const { t } = useTranslation('medicines', { keyPrefix: 'medicine' });
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const { cityId, city } = useCityChoice();
  const { medicineId, known } = route.params;
  const query = useMedicineQuery({ id: medicineId, cityId, ...useSelector(selectPosition) });
  const medicine = query.currentData ?? known;

  const { line, change } = useCartLine(medicine);
  const { values, set } = useForm({
    qty: 1,
    monthly: false,
    ...line,
    partnerId: useSelector(selectCart).partnerId,
  });
  const { qty, monthly, partnerId } = values;
  const offers = medicine && isOrderable(medicine) ? medicine.offers : [];
  const offer = offers.find(each => each.partnerId === partnerId) ?? offers[0];

  const save = () => {
    if (!change({ qty, monthly })) return;
    dispatch(choiceMade({ partnerId }));
    navigation.popTo(SCREENS.medicines);
  };

  const amount = offer && formatRupees(lineTotalPaise({ ...offerWhen(offer, monthly), qty }));
  const footer = offer && (
    <Inline gap="medium">
      <PackStepper line={{ name: medicine.name, qty }} min={1} onChange={set} />
      <Button
        grow
        kind="filled"
        label={t(line ? 'update' : 'add', { amount })}
        disabled={!isOnline}
        onPress={save}
      />
    </Inline>
  );

  return (
    <AppFrame title={t('title')} footer={footer}>
      <PageScroll>
        {medicine && (
          <MedicineSummary medicine={medicine} offer={offer} monthly={monthly} onChange={set} />
        )}
        <Loaded query={query}>
          {details => (
            <>
              <PharmacyOffers
                medicine={details}
                city={city}
                chosen={offer}
                monthly={monthly}
                onChange={set}
              />
              <Alternatives
                medicines={details.alternatives}
                monthly={monthly}
                onOpen={other =>
                  navigation.push(SCREENS.medicine, { medicineId: other.id, known: other })
                }
              />
            </>
          )}
        </Loaded>
      </PageScroll>
    </AppFrame>
  );
};
