import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DELETION_GRACE } from '../../../rules/accounts';
import { after } from '../../../rules/time';
import { useRequestDeletionMutation, useWithdrawDeletionMutation } from '../../api/account';
import { useUser } from '../../hooks/useUser';
import { useFormat } from '../../localization/useFormat';
import { AppFrame } from '../../widgets/AppFrame';
import { Button } from '../../widgets/Button';
import { Callout } from '../../widgets/Callout';
import { Card } from '../../widgets/Card';
import { ConfirmSheet } from '../../widgets/ConfirmSheet';
import { Note } from '../../widgets/Note';
import { PageScroll } from '../../widgets/PageScroll';
import { ProblemCard } from '../../widgets/ProblemCard';
import { Timeline } from '../../widgets/Timeline';
import { useNow } from '../../widgets/useNow';

const WHAT_GOES = ['person', 'records', 'bookings', 'wallet'];

export const DeletionPage = () => {
  const { t } = useTranslation('settings', { keyPrefix: 'deletion' });
  const format = useFormat();
  const now = useNow();
  const { deletionRequestedAt: requestedAt } = useUser();
  const [request, requesting] = useRequestDeletionMutation();
  const [withdraw, withdrawing] = useWithdrawDeletionMutation();
  const [isAsking, setIsAsking] = useState(false);

  const date = format.date(after(requestedAt ?? now, DELETION_GRACE));
  const steps = ['now', 'until', 'then'].map((step, index) => ({
    state: requestedAt ? ['done', 'current', 'next'][index] : 'next',
    title: t(`steps.${step}.title`, { date }),
    note: t(`steps.${step}.note`),
  }));

  const footer = requestedAt ? (
    <>
      <ProblemCard problem={withdrawing.error} />
      <Button kind="filled" label={t('withdraw')} onPress={withdraw} />
    </>
  ) : (
    <Button kind="danger" icon="delete" label={t('request')} onPress={() => setIsAsking(true)} />
  );

  return (
    <AppFrame title={t('title')} footer={footer}>
      <PageScroll>
        {requestedAt && <Callout tone="warn" icon="waiting" title={t('pending', { date })} />}
        <Card title={t('goes.title')}>
          {WHAT_GOES.map(name => (
            <Note key={name} icon={name} color="ink" text={t(`goes.${name}`)} />
          ))}
        </Card>
        <Card title={t('stays.title')}>
          <Note icon="money" color="ink" text={t('stays.money')} />
          <Note icon="hospital" color="ink" text={t('stays.partners')} />
        </Card>
        <Card title={t('when')}>
          <Timeline steps={steps} />
        </Card>
      </PageScroll>
      {isAsking && (
        <ConfirmSheet
          isDestructive
          title={t('confirm.title')}
          text={t('confirm.text', { date })}
          confirmLabel={t('confirm.yes')}
          problem={requesting.error}
          onConfirm={async () => setIsAsking(!(await request()).data)}
          onClose={() => setIsAsking(false)}
        />
      )}
    </AppFrame>
  );
};
