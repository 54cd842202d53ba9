import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDoctorsInfiniteQuery } from '../../api/doctors';
import { useFamilyDoctorsQuery } from '../../api/shares';
import { useAppLock } from '../../hooks/useAppLock';
import { useRecord } from '../../hooks/useRecords';
import { useSearch } from '../../hooks/useSearch';
import { useFormat } from '../../localization/useFormat';
import { dotted } from '../../utilities/dotted';
import { AppFrame } from '../../widgets/AppFrame';
import { Card } from '../../widgets/Card';
import { EmptyState } from '../../widgets/EmptyState';
import { InitialsLeaf } from '../../widgets/Leaf';
import { PagedList } from '../../widgets/PagedList';
import { Row } from '../../widgets/Row';
import { SearchField } from '../../widgets/SearchField';
import { Heading } from '../../widgets/Text';
import { useItems } from '../../widgets/useItems';
import { LockedPage } from './LockedPage';
import { ShareSheet } from './ShareSheet';

/** Whom to share a record with: the family's own doctors first, then all the others. */
export const SharePage = ({ navigation, route }) => {
  const { t } = useTranslation('records', { keyPrefix: 'share' });
  const format = useFormat();
  const lock = useAppLock(useIsFocused());
  const record = useRecord(route.params.recordId);
  const { search, q } = useSearch(t('search'));
  const [chosen, setChosen] = useState(null);
  const doctors = useDoctorsInfiniteQuery({ q });
  const { data: own = [] } = useFamilyDoctorsQuery();
  const hasOwn = q === '' && own.length > 0;
  const others = useItems(doctors)?.filter(
    ({ id }) => !hasOwn || own.every(each => each.id !== id)
  );

  const rowOf = doctor => (
    <Row
      key={doctor.id}
      leading={<InitialsLeaf name={doctor.name} />}
      title={doctor.name}
      subtitle={dotted(format.specialty(doctor.specialty), doctor.partner?.name)}
      onPress={() => setChosen(doctor)}
    />
  );
  const ownDoctors = hasOwn && (
    <>
      <Card isList title={t('own')}>
        {own.map(rowOf)}
      </Card>
      {others?.length > 0 && <Heading variant="h4">{t('others')}</Heading>}
    </>
  );

  if (lock.isLocked) return <LockedPage lock={lock} />;
  return (
    <AppFrame title={t('heading')} toolbar={<SearchField {...search} />}>
      <PagedList
        query={doctors}
        data={others}
        header={ownDoctors}
        renderItem={doctor => <Card isList>{rowOf(doctor)}</Card>}
        empty={hasOwn ? null : <EmptyState icon="doctor" title={t('none')} text={t('noneText')} />}
      />
      {chosen && record && (
        <ShareSheet
          record={record}
          doctor={chosen}
          onShared={navigation.goBack}
          onClose={() => setChosen(null)}
        />
      )}
    </AppFrame>
  );
};
