import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@theme/tokens';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export class ErrorBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  render() {
    if (!this.state.failed) return this.props.children;
    return (
      <View style={styles.page}>
        <EmptyState
          icon="error-outline"
          title="This screen could not be shown"
          advice="Your watchlist, places and settings are untouched."
        >
          <Button title="Try again" onPress={() => this.setState({ failed: false })} />
        </EmptyState>
      </View>
    );
  }
}

const styles = StyleSheet.create({ page: { flex: 1, justifyContent: 'center', backgroundColor: colors.page } });
