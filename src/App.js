import { useEffect, useState } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import ErrorBoundary from './components/ErrorBoundary';
import MessageHost from './components/MessageHost';
import { colors } from './constants/theme';
import { ServicesContext } from './hooks/useServices';
import { SessionContext } from './hooks/useSession';
import SessionSwitch from './navigation/SessionSwitch';
import { createSessionStore } from './stores/createSessionStore';

export default function App({ services }) {
  const [session] = useState(() => createSessionStore({ services }));

  useEffect(() => {
    const { load, dispose } = session.getState();
    load();
    return dispose;
  }, [session]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <SessionContext value={session}>
            <StatusBar barStyle="light-content" />
            <ErrorBoundary onError={services.crashReporter.reportError}>
              <SessionSwitch />
            </ErrorBoundary>
            <MessageHost />
          </SessionContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  // The launch screen's color, shown until the first screen has its data.
  root: { flex: 1, backgroundColor: colors.headerStart },
});
