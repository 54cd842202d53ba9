import { linkToPeer } from './linkToPeer';
import { openLine } from './openLine';

/**
 * Keeps `stream` flowing to whoever holds the room's other seat. Every fault has one cure: join
 * again, which gives a new seat, on seeing which both sides make a new link.
 * `onChange` gets `{ phase: 'connecting' | 'waiting' | 'connected', peerStream, peerSwitches }`.
 */
export const enterRoom = ({ services, askToJoin, stream, makesOffer, onChange, onEnd }) => {
  const { apiUrl, calls } = services;
  let isAlone = false;
  let link = null;
  let linkedId = null;
  let ownSwitches = null;
  let peerSwitches = null;

  const report = () => {
    const unlinked = isAlone ? 'waiting' : 'connecting';
    onChange(
      link?.isUp
        ? { phase: 'connected', peerStream: link.stream, peerSwitches }
        : { phase: unlinked }
    );
  };

  const tellPeer = signal => linkedId && line.send({ to: linkedId, signal });

  const linkTo = (peerId, iceServers) => {
    link?.close();
    linkedId = peerId;
    link = linkToPeer({
      calls,
      iceServers,
      stream,
      makesOffer,
      send: signal => line.send({ to: peerId, signal }),
      onChange: report,
      onLost: line.redial,
    });
    tellPeer({ switches: ownSwitches });
  };

  // The link outlives the other side's seat, so a server restart does not cut the sound.
  const onNews = ({ peerId, signals, iceServers }) => {
    isAlone = !peerId;
    if (peerId && peerId !== linkedId) linkTo(peerId, iceServers);

    for (const { signal } of signals.filter(({ from }) => from === linkedId)) {
      if (signal.isGoodbye) return onEnd('left');
      if (signal.switches) peerSwitches = signal.switches;
      else link.receive(signal);
    }
    report();
  };

  const onDrop = () => {
    isAlone = false;
    linkedId = null;
    report();
  };

  const line = openLine({ apiUrl, askToJoin, onNews, onDrop, onEnd });
  report();

  return {
    showSwitches: switches => {
      ownSwitches = switches;
      tellPeer({ switches });
    },
    leave: () => {
      if (link?.isUp) tellPeer({ isGoodbye: true });
      line.close();
      link?.close();
    },
  };
};
