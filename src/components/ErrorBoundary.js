import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { Component } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../constants/theme';
import AppText from './AppText';
import EmptyState from './EmptyState';
import HeaderGradient from './HeaderGradient';
import Logo from './Logo';

function RecoveryScreen({ onRetry }) {
  return (
    <View style={styles.screen}>
      <HeaderGradient style={styles.header}>
        <Logo size={44} />
        <AppText variant="heading" color={colors.onHeader}>
          Seamline
        </AppText>
      </HeaderGradient>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon={LifeBuoy}
          tone="amber"
          title="Something went wrong"
          message="Seamline had to close this screen. Your saved projects are still on this device."
          actionLabel="Reopen Seamline"
          onAction={onRetry}
        />
      </ScrollView>
    </View>
  );
}

/**
 * Replaces `children` after a render error: with `fallback`, or with a screen
 * that mounts them afresh on request.
 */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    const { children, fallback } = this.props;
    if (!this.state.hasError) {
      return children;
    }
    return (
      fallback ?? (
        <RecoveryScreen onRetry={() => this.setState({ hasError: false })} />
      )
    );
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: { flexGrow: 1 },
});
