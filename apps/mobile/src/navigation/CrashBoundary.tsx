import { Component, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { ErrorState } from '../components';

/** Offers a way back in when a screen fails to draw. React itself logs the error. */
export class CrashBoundary extends Component<PropsWithChildren> {
  override state: { error: unknown } = { error: null };

  static getDerivedStateFromError = (error: unknown) => ({ error });

  override render() {
    if (!this.state.error) return this.props.children;
    return (
      <View style={{ flex: 1, justifyContent: 'center' }}>
        <ErrorState error={this.state.error} onRetry={() => this.setState({ error: null })} />
      </View>
    );
  }
}
