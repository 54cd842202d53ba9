import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addressText } from '../../../rules/addresses';
import { useAddressesQuery, useDeleteAddressMutation } from '../../api/addresses';
import { useCityChoice } from '../../hooks/useCityChoice';
import { useSubmit } from '../../hooks/useSubmit';
import { AppFrame } from '../../widgets/AppFrame';
import { Button } from '../../widgets/Button';
import { Card } from '../../widgets/Card';
import { CityPage } from '../../widgets/CityPage';
import { ConfirmSheet } from '../../widgets/ConfirmSheet';
import { EmptyState } from '../../widgets/EmptyState';
import { IconButton } from '../../widgets/IconButton';
import { Inline } from '../../widgets/Layout';
import { Loaded } from '../../widgets/Loaded';
import { PageScroll } from '../../widgets/PageScroll';
import { Row } from '../../widgets/Row';
import { useIsOnline } from '../../widgets/useIsOnline';
import { AddressForm } from './AddressForm';

const DeleteSheet = ({ address, onClose }) => {
  const { t } = useTranslation('medicines');
  const { submit, problem } = useSubmit(useDeleteAddressMutation(), onClose);
  return (
    <ConfirmSheet
      isDestructive
      title={t('addresses.deleteTitle')}
      text={addressText(address)}
      confirmLabel={t('common:delete')}
      problem={problem}
      onConfirm={() => submit({ id: address.id })}
      onClose={onClose}
    />
  );
};

const SavedAddress = ({ address }) => {
  const { t } = useTranslation('medicines', { keyPrefix: 'addresses' });
  const isOnline = useIsOnline();
  const [action, setAction] = useState(null);
  const close = () => setAction(null);
  const name = address.label ?? address.cityName;
  const buttons = ['edit', 'delete'].map(verb => (
    <IconButton
      key={verb}
      icon={verb}
      color="muted"
      label={t(`${verb}One`, { name })}
      disabled={!isOnline}
      onPress={() => setAction(verb)}
    />
  ));

  return (
    <>
      <Row
        icon="place"
        title={name}
        subtitle={addressText(address)}
        trailing={<Inline gap={null}>{buttons}</Inline>}
      />
      {action === 'edit' && <AddressForm address={address} onSaved={close} onClose={close} />}
      {action === 'delete' && <DeleteSheet address={address} onClose={close} />}
    </>
  );
};

export const AddressesPage = () => {
  const { t } = useTranslation('medicines', { keyPrefix: 'addresses' });
  const isOnline = useIsOnline();
  const cityChoice = useCityChoice();
  const query = useAddressesQuery();
  const [isAdding, setIsAdding] = useState(false);
  const close = () => setIsAdding(false);

  if (!cityChoice.cityId) return <CityPage title={t('title')} choice={cityChoice} />;

  return (
    <AppFrame
      title={t('title')}
      footer={
        <Button
          kind="filled"
          icon="add"
          label={t('add')}
          disabled={!isOnline}
          onPress={() => setIsAdding(true)}
        />
      }
    >
      <PageScroll>
        <Loaded query={query}>
          {addresses =>
            addresses.length > 0 ? (
              <Card isList>
                {addresses.map(address => (
                  <SavedAddress key={address.id} address={address} />
                ))}
              </Card>
            ) : (
              <EmptyState icon="place" title={t('none')} text={t('noneHint')} />
            )
          }
        </Loaded>
      </PageScroll>
      {isAdding && <AddressForm onSaved={close} onClose={close} />}
    </AppFrame>
  );
};
