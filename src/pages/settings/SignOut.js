import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { signOut } from '../../actions/signOut';
import { useEndEverySessionMutation } from '../../api/account';
import { sessionEnded } from '../../api/events';
import { selectUnsentCount } from '../../selectors/connection';
import { Callout } from '../../widgets/Callout';
import { Card } from '../../widgets/Card';
import { ConfirmSheet } from '../../widgets/ConfirmSheet';
import { Row } from '../../widgets/Row';

/** Signing out here works offline. Signing out everywhere counts only once the server has done it. */
export const SignOut = () => {
  const { t } = useTranslation('settings', { keyPrefix: 'signOut' });
  const dispatch = useDispatch();
  const count = useSelector(selectUnsentCount);
  const [endEverySession, { error, reset }] = useEndEverySessionMutation();
  const [scope, setScope] = useState(null);

  const confirm = async () => {
    if (scope === 'here') await dispatch(signOut());
    else if ((await endEverySession()).data) dispatch(sessionEnded({ expired: false }));
  };
  const close = () => {
    reset();
    setScope(null);
  };

  return (
    <>
      <Card isList>
        <Row
          icon="signOut"
          title={t('here.title')}
          hasChevron={false}
          onPress={() => setScope('here')}
        />
        <Row
          icon="devices"
          title={t('everywhere.title')}
          hasChevron={false}
          onPress={() => setScope('everywhere')}
        />
      </Card>
      {scope && (
        <ConfirmSheet
          title={t(`${scope}.title`)}
          text={t(`${scope}.text`)}
          confirmLabel={t('here.title')}
          isDestructive={count > 0}
          problem={error}
          onConfirm={confirm}
          onClose={close}
        >
          {count > 0 && <Callout tone="warn" icon="warning" text={t('unsent', { count })} />}
        </ConfirmSheet>
      )}
    </>
  );
};
