import { FINAL_CLOSE, SILENCE_LIMIT } from '../../../../rules/signalling';
import { SECOND } from '../../../../rules/time';

const REDIAL_DELAY = SECOND;

const endingFor = code => Object.keys(FINAL_CLOSE).find(name => FINAL_CLOSE[name] === code);

const mayPass = ({ status }) => status >= 500 || status === 429;

/**
 * The signalling socket, dialled again whenever it drops. `onNews` gets `{ peerId, signals,
 * iceServers }`, and `onEnd` one of 'refused', 'replaced' and 'over'.
 */
export const openLine = ({ apiUrl, askToJoin, onNews, onDrop, onEnd }) => {
  let socket = null;
  let isClosed = false;
  let timer;

  const schedule = (step, delay) => {
    clearTimeout(timer);
    timer = setTimeout(step, delay);
  };

  const hangUp = () => {
    clearTimeout(timer);
    if (socket) Object.assign(socket, { onopen: null, onmessage: null, onclose: null }).close();
    socket = null;
  };

  const redial = () => {
    if (!socket) return;
    hangUp();
    schedule(dial, REDIAL_DELAY);
    onDrop();
  };

  const send = message => {
    if (socket?.readyState === WebSocket.OPEN) socket.send(JSON.stringify(message));
  };

  const dial = async () => {
    const { data, error } = await askToJoin();
    if (isClosed) return;
    if (error?.code === 'room_closed') return onEnd('over');
    if (error) return mayPass(error) ? schedule(dial, REDIAL_DELAY) : onEnd('refused', error);

    const { callRoom, joinToken, iceServers } = data;
    schedule(redial, SILENCE_LIMIT);
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/calls/${callRoom}`);
    socket.onopen = () => send({ joinToken });
    socket.onclose = ({ code }) => (endingFor(code) ? onEnd(endingFor(code)) : redial());
    socket.onmessage = message => {
      schedule(redial, SILENCE_LIMIT);
      onNews({ ...JSON.parse(message.data), iceServers });
    };
  };
  dial();

  return {
    send,
    redial,
    close: () => {
      isClosed = true;
      hangUp();
    },
  };
};
