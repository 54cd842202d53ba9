import { useTranslation } from 'react-i18next';

import { useLabOffersQuery } from '../../../api/labTests';
import { usePatientChoice } from '../../../hooks/usePatientChoice';
import { formatRupees } from '../../../localization/formatRupees';
import { SCREENS } from '../../../screenNames';
import { AppFrame } from '../../../widgets/AppFrame';
import { PageScroll } from '../../../widgets/PageScroll';
import { SlotFooter } from '../slots/SlotFooter';
import { SlotPicker } from '../slots/SlotPicker';
import { useSlotChoice } from '../slots/useSlotChoice';
import { TermsLine } from '../TermsLine';
import { useVisitBooking } from '../useVisitBooking';
import { Whereabouts } from '../Whereabouts';
import { LabPrice } from './LabPrice';
import { LabSteps } from './LabSteps';
import { TestCard } from './TestCard';

/** `search` is the comparison's own query, which keeps the price here up to date. */
export const LabSlotsPage = ({ route }) => {
  const { t } = useTranslation('booking');
  const { search, test, known, memberId } = route.params;
  const { data } = useLabOffersQuery(search);
  const offer = data?.items.find(({ partnerId }) => partnerId === known.partnerId) ?? known;
  const { partnerId: ownerId, partnerName: name, pricePaise } = offer;

  const choice = useSlotChoice({ ownerType: 'lab', ownerId, mode: 'lab' });
  const patient = usePatientChoice({ memberId });
  const terms = { labTestId: test.id, pricePaise };
  const visit = useVisitBooking({ choice, patient, terms, searchScreen: SCREENS.labCompare });

  const footer = (
    <SlotFooter choice={choice} {...visit}>
      <TermsLine
        cost={t('book.nothingNow')}
        perk={t('book.atDesk', { amount: formatRupees(pricePaise) })}
        patient={patient}
      />
    </SlotFooter>
  );
  return (
    <AppFrame title={t('labs.book')} toolbar={<LabSteps step="time" />} footer={footer}>
      <PageScroll>
        <TestCard showsPreparation test={test} trailing={<LabPrice offer={offer} />} />
        <Whereabouts place={{ ...offer, name }} />
        <SlotPicker choice={choice} />
      </PageScroll>
    </AppFrame>
  );
};
