const element = (tag, properties, ...children) => {
  const node = Object.assign(document.createElement(tag), properties);
  node.append(...children);
  return node;
};

/** Stands in for a prompt of the phone's own. Resolves with the chosen button's text. */
export const showDialog = ({ title, note, choices }) =>
  new Promise(resolve => {
    const buttons = choices.map(choice => element('button', { value: choice }, choice));
    const dialog = element(
      'dialog',
      { className: 'stand-in-dialog', ariaLabel: title },
      element(
        'form',
        { method: 'dialog' },
        element('h2', {}, title),
        element('p', {}, note),
        element('div', { className: 'choices' }, ...buttons)
      )
    );
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue);
    });
    document.body.append(dialog);
    dialog.showModal();
  });
