import { createRoot } from 'react-dom/client';

import { CodePopUp } from './panel/CodePopUp.js';
import { Workbench } from './panel/Workbench.js';
import { createControls } from './standIns/controls.js';

import './panel/panel.css';

const WIDE_WINDOW = 900;

// With ?app the app stands alone, as it does inside the workbench's frame.
const isAlone = new URLSearchParams(location.search).has('app');
const controls = createControls();
const root = createRoot(document.getElementById('root'));

/** Loads the app only now, or the workbench would load it twice: for itself and for its frame. */
const showApp = async () => {
  const [{ createApp }, { createBrowserServices }] = await Promise.all([
    import('../../src/createApp.js'),
    import('./standIns/index.js'),
  ]);
  const App = createApp(createBrowserServices({ apiUrl: `${location.origin}/api`, controls }));
  root.render(
    <>
      <App />
      {!isAlone && <CodePopUp />}
    </>
  );
};

if (!isAlone && innerWidth >= WIDE_WINDOW) root.render(<Workbench controls={controls} />);
else showApp();
