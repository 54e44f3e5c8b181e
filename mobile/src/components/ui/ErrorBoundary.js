import { Component } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

function CrashScreen({ onRestart }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        artwork="thermos"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        actions={[{ label: t('common.restart'), onPress: onRestart }]}
      />
    </Screen>
  );
}

/** React logs the caught error itself. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasError: false })} />;
  }
}
