import { Component, type PropsWithChildren } from 'react';
import { i18n } from '../../i18n';
import { Button, EmptyState } from '../common';

type Props = PropsWithChildren<{ onCrash: (error: unknown) => void }>;

/** Stands in for the app after a crash, and draws it anew on request. */
export class CrashBoundary extends Component<Props, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch(error: unknown) {
    this.props.onCrash(error);
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <EmptyState
        icon="alert-triangle"
        tone="error"
        title={i18n.t('app.crash.title')}
        text={i18n.t('app.crash.text')}
      >
        <Button label={i18n.t('common.retry')} onPress={() => this.setState({ crashed: false })} />
      </EmptyState>
    );
  }
}
