import { useTranslation } from 'react-i18next';

import { liveSharesOf } from '../../../rules/records';
import { useRevokeShareMutation } from '../../api/shares';
import { useSubmit } from '../../hooks/useSubmit';
import { useFormat } from '../../localization/useFormat';
import { Button } from '../../widgets/Button';
import { Card } from '../../widgets/Card';
import { InitialsLeaf } from '../../widgets/Leaf';
import { Note } from '../../widgets/Note';
import { ProblemCard } from '../../widgets/ProblemCard';
import { Row } from '../../widgets/Row';
import { useToast } from '../../widgets/Toast';
import { useNow } from '../../widgets/useNow';

export const SharesCard = ({ record }) => {
  const { t } = useTranslation('records', { keyPrefix: 'shares' });
  const format = useFormat();
  const toast = useToast();
  const revoking = useSubmit(useRevokeShareMutation());
  const shares = liveSharesOf(record, useNow());

  const revoke = async (id, name) => {
    const { data } = await revoking.submit({ id });
    if (data) toast(t('revoked', { name }));
  };

  return (
    <>
      <Card isList title={t('title')}>
        {shares.length === 0 && (
          <Row>
            <Note icon="lock" text={t('none')} />
          </Row>
        )}
        {shares.map(({ id, doctorName: name, expiresAt }) => (
          <Row
            key={id}
            leading={<InitialsLeaf name={name} size={40} />}
            title={name}
            subtitle={t('till', { date: format.date(expiresAt) })}
            trailing={
              <Button
                kind="quiet"
                label={t('revoke')}
                aria-label={t('revokeFor', { name })}
                onPress={() => revoke(id, name)}
              />
            }
          />
        ))}
      </Card>
      <ProblemCard problem={revoking.problem} />
    </>
  );
};
