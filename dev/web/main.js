import { createRoot } from 'react-dom/client';

import { createApp } from '../../src/createApp.js';
import { CodePopUp } from './panel/CodePopUp.js';
import { Workbench } from './panel/Workbench.js';
import { createControls } from './standIns/controls.js';
import { createBrowserServices } from './standIns/index.js';

import './panel/panel.css';

const WIDE_WINDOW = 900;

// With ?app the app stands alone, as it does inside the workbench's frame.
const isAlone = new URLSearchParams(location.search).has('app');
const controls = createControls();
const root = createRoot(document.getElementById('root'));

if (!isAlone && innerWidth >= WIDE_WINDOW) {
  root.render(<Workbench controls={controls} />);
} else {
  const App = createApp(createBrowserServices({ apiUrl: `${location.origin}/api`, controls }));
  root.render(
    <>
      <App />
      {!isAlone && <CodePopUp />}
    </>
  );
}
