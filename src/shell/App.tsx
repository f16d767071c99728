import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { StoresContext } from '@/features/useStores';
import type { Stores } from '@/state/Stores';
import { KeyboardProvider } from '@/ui/keyboard';
import { ThemeContext } from '@/ui/theme';
import { ToastHost } from '@/ui/ToastHost';
import { darkTheme, lightTheme } from '@/ui/tokens';
import { CrashBoundary } from './CrashBoundary';
import { Navigation } from './Navigation';
import { OpenFailure } from './OpenFailure';

type Opening = { stores: Stores } | { error: unknown } | null;

/** `opening` is begun by the caller, so that storage is read while React starts. */
export function App({ opening }: { opening: Promise<Stores> }): ReactElement {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const [opened, setOpened] = useState<Opening>(null);
  useEffect(() => {
    opening.then(
      (stores) => setOpened({ stores }),
      (error: unknown) => setOpened({ error }),
    );
  }, [opening]);
  useEffect(() => {
    if (opened) hideSplash();
  }, [opened]);

  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: theme.colors.background }]}>
      <ThemeContext value={theme}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <StatusBar style="auto" />
            {opened && 'error' in opened && <OpenFailure error={opened.error} />}
            {opened && 'stores' in opened && (
              <StoresContext value={opened.stores}>
                <CrashBoundary isOutermost>
                  <Navigation />
                </CrashBoundary>
              </StoresContext>
            )}
            <ToastHost />
          </KeyboardProvider>
        </SafeAreaProvider>
      </ThemeContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, overflow: 'hidden' } });
