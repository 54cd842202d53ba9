import { refusalOfMove } from '../../rules/appointments';
import { useMoveAppointmentMutation } from '../api/appointments';
import { useNow } from '../widgets/useNow';
import { useSubmit } from './useSubmit';
import { useUser } from './useUser';

/** The props of VisitMoves: how a desk or a doctor moves an appointment on. */
export const useVisitMoves = appointment => {
  const { role } = useUser();
  const now = useNow();
  const { submit, problem, clear } = useSubmit(useMoveAppointmentMutation());

  return {
    appointment,
    now,
    problem,
    refusalOf: status => refusalOfMove(appointment, status, role, now),
    onMove: (status, reason) =>
      submit({ id: appointment.id, start: appointment.start, status, reason }),
    onClear: clear,
  };
};
