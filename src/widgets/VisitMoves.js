import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../localization/useFormat';
import { Button } from './Button';
import { Inline } from './Layout';
import { Note } from './Note';
import { ProblemCard } from './ProblemCard';
import { useIsOnline } from './useIsOnline';
import { VisitMoveSheet } from './VisitMoveSheet';

const MOVES = {
  reject: { status: 'cancelled', icon: 'close', kind: 'quiet' },
  confirm: { status: 'confirmed', icon: 'check', kind: 'filled' },
  cancel: { status: 'cancelled', icon: 'close', kind: 'quiet' },
  noShow: { status: 'no_show', icon: 'noShow', kind: 'quiet' },
  complete: { status: 'completed', icon: 'checkAll', kind: 'filled' },
};
const ROWS = { booked: [['reject', 'confirm']], confirmed: [['cancel', 'noShow'], ['complete']] };

/** An open appointment's buttons, from `useVisitMoves`. A move that ends it asks first. */
export const VisitMoves = ({ appointment, now, problem, refusalOf, onMove, onClear }) => {
  const { t } = useTranslation('desk', { keyPrefix: 'moves' });
  const format = useFormat();
  const isOnline = useIsOnline();
  const [asking, setAsking] = useState(null);
  const rows = ROWS[appointment.status] ?? [];
  const refusals = new Set(rows.flat().flatMap(move => refusalOf(MOVES[move].status) ?? []));

  const ask = move => {
    onClear();
    setAsking(move);
  };
  const answer = async reason => {
    const { error } = await onMove(MOVES[asking].status, reason);
    if (!error) setAsking(null);
  };
  const buttonFor = move => {
    const { status, ...look } = MOVES[move];
    return (
      <Button
        key={move}
        grow
        {...look}
        label={t(`${move}.button`)}
        disabled={!isOnline || Boolean(refusalOf(status))}
        onPress={() => (move === 'confirm' ? onMove(status) : ask(move))}
      />
    );
  };

  return (
    <>
      {!asking && <ProblemCard problem={problem} />}
      {[...refusals].map(code => (
        <Note key={code} text={format.problem({ code })} />
      ))}
      {rows.map(moves => (
        <Inline key={moves[0]} align="stretch">
          {moves.map(buttonFor)}
        </Inline>
      ))}
      {asking && (
        <VisitMoveSheet
          move={asking}
          appointment={appointment}
          now={now}
          problem={problem}
          onConfirm={answer}
          onClose={() => ask(null)}
        />
      )}
    </>
  );
};
