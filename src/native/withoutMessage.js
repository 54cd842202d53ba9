/** A message can quote a name, a medicine or a search, so a report keeps only kind and place. */
export const withoutMessage = thrown => {
  const { name, message, stack = '' } = thrown instanceof Error ? thrown : new Error();
  const kind = /^\w*Error$/.test(name) ? name : 'Error';
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter(line => /^\s+at .*(:\d+:\d+|\(native)\)?$/.test(line));

  return Object.assign(new Error(kind), { name: kind, stack: [kind, ...frames].join('\n') });
};
