import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { Component, type ReactNode } from 'react';
import { MessageState } from '../../components/MessageState';
import { StackPage } from '../../components/StackPage';

/** Replaces a screen that failed to render. The store lives above it, so a running session survives. */
export class RenderErrorBoundary extends Component<
  { children: ReactNode },
  { hasFailed: boolean }
> {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    return (
      <StackPage>
        <MessageState
          icon={LifeBuoy}
          title="Something went wrong"
          message="Your answers are saved. If you were in a test, resume it from Home."
          action={{
            label: 'Back to Home',
            onPress: () => this.setState({ hasFailed: false }),
          }}
        />
      </StackPage>
    );
  }
}
