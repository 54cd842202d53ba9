import { useTranslation } from 'react-i18next';

import { useAddMemberMutation, useEditMemberMutation, useMembersQuery } from '../../api/members';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSubmit } from '../../hooks/useSubmit';
import { AppFrame } from '../../widgets/AppFrame';
import { Button } from '../../widgets/Button';
import { Card } from '../../widgets/Card';
import { DiscardSheet } from '../../widgets/DiscardSheet';
import { Stack } from '../../widgets/Layout';
import { MemberFields } from '../../widgets/MemberFields';
import { PageScroll } from '../../widgets/PageScroll';
import { ProblemCard } from '../../widgets/ProblemCard';
import { useNow } from '../../widgets/useNow';
import { MemberDeletion } from './MemberDeletion';
import { MemberDetails } from './MemberDetails';
import { memberFrom, useMemberForm } from './useMemberForm';

/** Adds a family member or, given a `memberId`, changes one. */
export const MemberPage = ({ route }) => {
  const { t } = useTranslation('members');
  const id = route.params?.memberId;
  const member = useMembersQuery().data?.find(each => each.id === id);
  const form = useMemberForm(member);
  const guard = useLeaveGuard(form.isDirty);
  const [adding, editing] = [useAddMemberMutation(), useEditMemberMutation()];
  const { submit, problem } = useSubmit(id ? editing : adding, guard.leave);

  const save = values => submit({ id, ...memberFrom(values) });
  const footer = (
    <>
      <ProblemCard problem={problem} />
      <Button kind="filled" label={t('common:save')} onPress={() => form.submit(save)} />
    </>
  );

  return (
    <AppFrame title={t(id ? 'edit' : 'add')} footer={footer}>
      <PageScroll>
        <Card>
          <Stack gap="medium">
            <MemberFields form={form} now={useNow()} />
          </Stack>
        </Card>
        <Card title={t('more')} meta={t('optional')}>
          <Stack gap="medium">
            <MemberDetails form={form} />
          </Stack>
        </Card>
        {member && member.relation !== 'self' && (
          <MemberDeletion member={member} onDeleted={guard.leave} />
        )}
      </PageScroll>
      <DiscardSheet guard={guard} />
    </AppFrame>
  );
};
