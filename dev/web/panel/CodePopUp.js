import { autofill, fieldFor } from './autofill.js';
import { usePanelData } from './usePanelData.js';

/** On a narrow window, the SMS with the code drops in over the screen that asks for it. */
export const CodePopUp = () => {
  const { sms, mail } = usePanelData();
  if (!fieldFor(document, 'one-time-code')) return null;

  const screenText = document.body.innerText.replaceAll(' ', '');
  const message = [...mail, ...sms].find(
    ({ to, details }) => details.code && screenText.includes(to)
  );
  if (!message) return null;

  return (
    <button
      className="code-pop-up"
      onClick={() => autofill(document, 'one-time-code', message.details.code)}
    >
      <small>New message · tap to fill in</small>
      {message.text}
    </button>
  );
};
