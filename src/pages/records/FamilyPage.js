import { useTranslation } from 'react-i18next';

import { useMembersQuery } from '../../api/members';
import { useRecords } from '../../hooks/useRecords';
import { useFormat } from '../../localization/useFormat';
import { SCREENS } from '../../screenNames';
import { dotted } from '../../utilities/dotted';
import { findRecords } from '../../utilities/findRecords';
import { AppFrame } from '../../widgets/AppFrame';
import { Button } from '../../widgets/Button';
import { Callout } from '../../widgets/Callout';
import { Card } from '../../widgets/Card';
import { InitialsLeaf } from '../../widgets/Leaf';
import { Loaded } from '../../widgets/Loaded';
import { Note } from '../../widgets/Note';
import { PageScroll } from '../../widgets/PageScroll';
import { Row } from '../../widgets/Row';
import { useNow } from '../../widgets/useNow';

export const FamilyPage = ({ navigation }) => {
  const { t } = useTranslation('members');
  const format = useFormat();
  const now = useNow();
  const family = useMembersQuery();
  const { data: records } = useRecords();
  const open = memberId => navigation.navigate(SCREENS.member, { memberId });

  const rowOf = member => (
    <Row
      key={member.id}
      leading={<InitialsLeaf name={format.memberName(member)} />}
      title={format.nameAndAge(member, now)}
      subtitle={dotted(
        member.name && t(`common:relations.${member.relation}`),
        records && t('records', { count: findRecords(records, { memberId: member.id }).length })
      )}
      onPress={() => open(member.id)}
    >
      {member.allergies && (
        <Note icon="warning" color="warn" text={t('allergic', { allergies: member.allergies })} />
      )}
    </Row>
  );

  return (
    <AppFrame
      title={t('title')}
      footer={<Button kind="filled" icon="add" label={t('add')} onPress={() => open()} />}
    >
      <PageScroll>
        <Loaded query={family}>{members => <Card isList>{members.map(rowOf)}</Card>}</Loaded>
        <Callout icon="family" text={t('why')} />
      </PageScroll>
    </AppFrame>
  );
};
