export const fieldFor = (page, purpose) => page.querySelector(`input[autocomplete="${purpose}"]`);

/** Types into the app's field for that purpose, as a phone's autofill would. Gives whether there is one. */
export const autofill = (page, purpose, text) => {
  const field = fieldFor(page, purpose);
  if (!field) return false;

  // Through the prototype's setter, or React takes the value for its own and reports no change.
  Object.getOwnPropertyDescriptor(Object.getPrototypeOf(field), 'value').set.call(field, text);
  field.dispatchEvent(new Event('input', { bubbles: true }));
  field.focus();
  return true;
};
