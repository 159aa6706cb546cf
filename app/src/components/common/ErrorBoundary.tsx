import {Component, type ComponentType, type ReactNode} from 'react';

import {removeCachedReads} from '../../services/queryClient';
import {EmptyState} from './EmptyState';

interface ErrorBoundaryProps {
  /** Wraps the message that replaces children. */
  FallbackLayout: ComponentType<{children: ReactNode}>;
  children: ReactNode;
}

/**
 * A cached read of an unexpected shape would throw again at every start, so a render error discards
 * the cached reads. Queued sales, carts, the catalog and the session are stored apart from them.
 */
export class ErrorBoundary extends Component<ErrorBoundaryProps, {hasError: boolean}> {
  override state = {hasError: false};
  private cacheRemoval?: Promise<void>;

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  override componentDidCatch(): void {
    this.cacheRemoval = removeCachedReads().catch(() => undefined);
  }

  private retryRender = async (): Promise<void> => {
    await this.cacheRemoval;
    this.setState({hasError: false});
  };

  override render() {
    const {FallbackLayout, children} = this.props;
    return this.state.hasError ? (
      <FallbackLayout>
        <EmptyState
          icon="error-outline"
          tone="danger"
          title="Couldn't show this screen"
          message="Your sales and your cart are safe."
          action={{label: 'Try again', onPress: () => void this.retryRender()}}
        />
      </FallbackLayout>
    ) : (
      children
    );
  }
}
