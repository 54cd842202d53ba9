import { Children, Fragment } from 'react';
import { Divider } from 'react-native-paper';

/** Its children, with a line between each and the next. */
export const Divided = ({ children }) =>
  Children.toArray(children).map((child, index) => (
    <Fragment key={child.key}>
      {index > 0 && <Divider bold />}
      {child}
    </Fragment>
  ));
