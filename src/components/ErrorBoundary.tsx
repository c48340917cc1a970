import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { i18n } from '../config/i18n/i18n';
import { colors } from '../config/theme';
import { EmptyState } from './EmptyState';

interface ErrorBoundaryProps {
  /** Replaces the default message and Retry button. */
  readonly renderFallback?: (retryRender: () => void) => ReactNode;
  readonly children: ReactNode;
}

interface ErrorBoundaryState {
  readonly hasError: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  private readonly retryRender = (): void => this.setState({ hasError: false });

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    if (this.props.renderFallback) return this.props.renderFallback(this.retryRender);
    return (
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title={i18n.t('crash.title')}
        message={i18n.t('crash.message')}
        action={{ label: i18n.t('retry'), onPress: this.retryRender }}
        style={styles.fallback}
      />
    );
  }
}

const styles = StyleSheet.create({
  fallback: { backgroundColor: colors.panel },
});
