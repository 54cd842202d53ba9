import { useRef, useState } from 'react';

import logo from '../logo.svg';
import { autofill } from './autofill.js';
import { Inbox } from './Inbox.js';
import { PhoneControls } from './PhoneControls.js';
import { Stage } from './Stage.js';
import { usePanelData } from './usePanelData.js';

const SIZES = {
  'Phone, 390': { width: 390, height: 844 },
  'Small phone, 360': { width: 360, height: 740 },
  'Tablet, 1280': { width: 1280, height: 800 },
};

/** On a wide window: the app at a device's size, beside what a developer needs to try it. */
export const Workbench = ({ controls }) => {
  const { logins, sms, mail } = usePanelData();
  const frame = useRef(null);
  const [size, setSize] = useState(Object.keys(SIZES)[0]);
  const [isSignedIn, setIsSignedIn] = useState(false);

  const fill = (purpose, text) => autofill(frame.current.contentDocument, purpose, text);
  const fillCode = code => fill('one-time-code', code);

  return (
    <div className="workbench">
      <Stage frameRef={frame} {...SIZES[size]} />
      <div className="panel">
        <h1>
          <img src={logo} alt="" /> Kushal <small>preview</small>
        </h1>
        <PhoneControls
          controls={controls}
          sizes={Object.keys(SIZES)}
          size={size}
          onSize={setSize}
        />
        <section>
          <h2>Test logins</h2>
          {Object.values(logins).map(({ role, name, phone }) => (
            <button
              key={phone}
              className="login"
              title={name}
              onClick={() => setIsSignedIn(!fill('tel', phone.slice(3)))}
            >
              <b>{role}</b> {phone.slice(3)}
            </button>
          ))}
          <p role="status">
            {isSignedIn
              ? 'Sign out in Settings first, or be'
              : 'Any other number is a new patient. Be'}{' '}
            someone else in{' '}
            <a href="/" target="_blank" rel="noopener">
              another tab
            </a>
            .
          </p>
        </section>
        <Inbox title="SMS inbox" messages={sms} onCode={fillCode} />
        <Inbox title="Mail inbox" messages={mail} onCode={fillCode} />
      </div>
    </div>
  );
};
