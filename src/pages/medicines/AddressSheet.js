import { useTranslation } from 'react-i18next';

import { addressText } from '../../../rules/addresses';
import { Button } from '../../widgets/Button';
import { Loaded } from '../../widgets/Loaded';
import { Options } from '../../widgets/Options';
import { Sheet } from '../../widgets/Sheet';
import { AddressForm } from './AddressForm';

/** The steps of a `useAddressChoice`: the saved addresses, and a new one. */
export const AddressSheet = ({
  choice: { step, text, saved, query, choose, startAdding, close },
}) => {
  const { t } = useTranslation('medicines', { keyPrefix: 'addresses' });
  if (!step) return null;

  // The list must hold the new address first, or checkout would show another for a moment.
  const chooseNew = ({ id }) => query.refetch().then(() => choose(id));
  if (step === 'add') return <AddressForm onSaved={chooseNew} onClose={close} />;

  const options = saved.map(address => ({
    value: address.id,
    label: address.label ?? address.cityName,
    subtitle: addressText(address),
  }));
  const current = saved.find(address => addressText(address) === text);
  return (
    <Sheet
      isList
      title={t('choose')}
      footer={<Button icon="add" label={t('add')} onPress={startAdding} />}
      onClose={close}
    >
      <Loaded query={query}>
        {() => (
          <Options label={t('choose')} options={options} value={current?.id} onChange={choose} />
        )}
      </Loaded>
    </Sheet>
  );
};
