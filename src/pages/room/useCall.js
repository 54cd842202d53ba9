import { useEffect, useState } from 'react';

import { useJoinCallMutation } from '../../api/teleconsults';
import { useServices } from '../../services/ServicesContext';
import { firstState, startCall } from './call/startCall';

/** A call that lasts while its component is mounted: its state and its controls. */
export const useCall = ({ appointmentId, video, makesOffer, onEnd }) => {
  const services = useServices();
  const [joinCall] = useJoinCallMutation();
  const [state, setState] = useState(firstState(video));
  const [controls, setControls] = useState(null);

  useEffect(() => {
    const askToJoin = () => joinCall({ id: appointmentId });
    const call = startCall({ services, askToJoin, video, makesOffer, onChange: setState, onEnd });
    setControls(call);
    return call.stop;
  }, [services, joinCall, appointmentId, video, makesOffer, onEnd]);

  return { ...state, ...controls };
};
