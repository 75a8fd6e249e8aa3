import TriangleAlert from 'lucide-react-native/icons/triangle-exclamation-point';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../controls';
import { EmptyState } from './EmptyState';

interface ErrorBoundaryProps extends PropsWithChildren {
  /** Says what has become of the user's work. */
  description?: string;
  /** Adds a way out of a screen that fails at every attempt. */
  onBack?: () => void;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    return this.state.hasError ? (
      <ErrorFallback
        description={this.props.description}
        onBack={this.props.onBack}
        onRetry={() => this.setState({ hasError: false })}
      />
    ) : (
      this.props.children
    );
  }
}

interface ErrorFallbackProps {
  description: string | undefined;
  onBack: (() => void) | undefined;
  onRetry: () => void;
}

function ErrorFallback({ description, onBack, onRetry }: ErrorFallbackProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <View className="flex-1 bg-background">
      <EmptyState
        icon={TriangleAlert}
        title={t('errorBoundary.title')}
        description={description ?? t('errorBoundary.description')}
        actions={
          <>
            {onBack && <Button label={t('actions.back')} onPress={onBack} />}
            <Button variant="primary" label={t('actions.retry')} onPress={onRetry} />
          </>
        }
      />
    </View>
  );
}
