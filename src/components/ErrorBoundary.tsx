import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './ui/Button';
import { RotateCcwIcon } from './ui/icons';
import { Screen } from './ui/Screen';
import { StateMessage } from './ui/StateMessage';

interface ErrorBoundaryState {
  hasError: boolean;
}

function ErrorScreen({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <StateMessage icon={RotateCcwIcon} title={t('crash.title')} body={t('crash.body')}>
        <Button label={t('crash.retry')} onPress={onRetry} />
      </StateMessage>
    </Screen>
  );
}

/** Replaces its children after a render error. Retrying mounts them again with the same store. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (this.state.hasError) {
      return <ErrorScreen onRetry={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}
