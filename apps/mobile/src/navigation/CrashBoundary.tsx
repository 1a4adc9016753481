import { StatusBar } from 'expo-status-bar';
import { Component, type PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';
import { Button, EmptyState } from '../components';
import { useScheme } from '../constants/theme';

const CrashScreen = ({ onRestart }: { onRestart: () => void }) => (
  <ScrollView contentContainerStyle={{ flexGrow: 1, justifyContent: 'center' }}>
    <StatusBar style={useScheme() === 'dark' ? 'light' : 'dark'} />
    <EmptyState
      icon="alert-circle-outline"
      tone="red"
      title="This screen stopped working"
      message="Your saved cases, deadlines and documents are not affected."
    >
      <Button label="Start again" icon="refresh" onPress={onRestart} />
    </EmptyState>
  </ScrollView>
);

/** Offers a way back in when a screen fails to draw. React itself logs the error. */
export class CrashBoundary extends Component<PropsWithChildren> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError = () => ({ hasCrashed: true });

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasCrashed: false })} />;
  }
}
