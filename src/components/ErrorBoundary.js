import { logError } from '@chalkbell/client/logger';
import { Component } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { colors } from '../theme';
import Button from './Button';
import EmptyState from './EmptyState';

export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    logError('Rendering failed', error);
    this.props.onError?.();
  }

  render() {
    if (!this.state.hasError) return this.props.children;

    return (
      <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
        <EmptyState
          size="large"
          icon="alert-triangle"
          fill={colors.accentBroadcast}
          title="Something went wrong"
          message="It isn’t your fault. Start again, then join your class."
        >
          <Button
            icon="refresh-cw"
            label="Start again"
            onPress={() => this.setState({ hasError: false })}
          />
        </EmptyState>
      </ScrollView>
    );
  }
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1 },
});
