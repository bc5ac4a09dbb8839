import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '../theme-context';
import { ErrorState } from './error-state';

interface ErrorBoundaryState {
  hasError: boolean;
}

function RenderErrorFallback({ onRetry }: { onRetry: () => void }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('common');
  return (
    <View style={tw`flex-1 bg-background`}>
      <ErrorState message={t('errors.screenFailed')} onRetry={onRetry} />
    </View>
  );
}

/** Replaces children that throw while rendering with a message and a retry button. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <RenderErrorFallback onRetry={() => this.setState({ hasError: false })} />;
  }
}
