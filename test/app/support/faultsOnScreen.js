import { screen } from '@testing-library/react-native';

const isText = node => typeof node === 'string';
const isControl = ({ type, props }) => type === 'TextInput' || (props.accessible && props.onClick);

const wordsOf = node =>
  isText(node)
    ? node
    : (node.props.accessibilityLabel ??
      node.props['aria-label'] ??
      node.children?.map(wordsOf).join(' '));

const FAULTS = {
  'text outside <Text>': ({ type, children }) => type !== 'Text' && children?.some(isText),
  'still loading': ({ props }) => (props.role ?? props.accessibilityRole) === 'progressbar',
  'an error shows': ({ props }) => props.role === 'alert',
  // VoiceOver treats an accessible view as one thing, and cannot reach a control inside it.
  'hidden from VoiceOver': (node, isGrouped) => isGrouped && isControl(node),
};

const faultsIn = (node, isGrouped) => {
  if (isText(node)) return [];
  const own = Object.keys(FAULTS).filter(fault => FAULTS[fault](node, isGrouped));
  return [
    ...own.map(fault => `${fault}: ${wordsOf(node)}`),
    ...(node.children ?? []).flatMap(child => faultsIn(child, isGrouped || node.props.accessible)),
  ];
};

/** What is wrong with a screen that has had all its answers. */
export const faultsOnScreen = () => faultsIn(screen.toJSON(), false);
