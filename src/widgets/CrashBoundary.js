import { Component } from 'react';
import { useTranslation } from 'react-i18next';

import { AppFrame } from './AppFrame';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { PageScroll } from './PageScroll';

const Apology = ({ onRestart }) => {
  const { t } = useTranslation();
  return (
    <AppFrame isPlain title={t('appName')}>
      <PageScroll>
        <EmptyState icon="support" title={t('crash.title')} text={t('crash.text')}>
          <Button kind="filled" label={t('crash.restart')} onPress={onRestart} />
        </EmptyState>
      </PageScroll>
    </AppFrame>
  );
};

/** Reports a screen that threw, and offers a way back in. */
export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  restart = () => {
    this.props.onRestart();
    this.setState({ hasCrashed: false });
  };

  render() {
    return this.state.hasCrashed ? <Apology onRestart={this.restart} /> : this.props.children;
  }
}
