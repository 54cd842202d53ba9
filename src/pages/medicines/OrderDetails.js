import { useTranslation } from 'react-i18next';

import { useRecord } from '../../hooks/useRecords';
import { useFormat } from '../../localization/useFormat';
import { dotted } from '../../utilities/dotted';
import { Button } from '../../widgets/Button';
import { Card } from '../../widgets/Card';
import { Facts } from '../../widgets/Facts';
import { PatientSheet } from '../../widgets/PatientSheet';
import { RecordSheet } from '../../widgets/RecordSheet';
import { Row } from '../../widgets/Row';
import { AddressSheet } from './AddressSheet';

const Detail = ({ onPress, ...fact }) => (
  <Row aria-label={`${fact.label}, ${fact.value}`} onPress={onPress}>
    <Facts facts={[{ bold: true, ...fact }]} />
  </Row>
);

const PRESCRIPTION_COLORS = { attached: 'success', needed: 'primaryText', optional: 'muted' };

/** Who the order is for, where it goes and on which prescription. Each opens its picker. */
export const OrderDetails = ({ patient, address, prescription }) => {
  const { t } = useTranslation('medicines');
  const format = useFormat();
  const record = useRecord(prescription.id);
  const wanted = prescription.isNeeded ? 'needed' : 'optional';
  const state = prescription.id ? 'attached' : wanted;

  return (
    <>
      <Card isList>
        <Detail
          label={t('common:labels.patient')}
          value={patient.member ? format.memberName(patient.member) : t('common:choose')}
          onPress={patient.open}
        />
        <Detail
          label={t('common:labels.address')}
          value={address.text ?? t('checkout.needed')}
          color={address.text ? 'ink' : 'primaryText'}
          onPress={address.open}
        />
        <Detail
          label={t('checkout.prescription')}
          value={dotted(t(`checkout.${state}`), record && format.dayMonth(record.date))}
          color={PRESCRIPTION_COLORS[state]}
          onPress={prescription.choice.open}
        />
        {prescription.id && !prescription.isNeeded && (
          <Button kind="link" label={t('checkout.detach')} onPress={prescription.detach} />
        )}
      </Card>
      <PatientSheet choice={patient} />
      <AddressSheet choice={address} />
      <RecordSheet
        choice={prescription.choice}
        title={t('checkout.attach')}
        chosenId={prescription.id}
      />
    </>
  );
};
