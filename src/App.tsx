import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { RootSiblingParent } from 'react-native-root-siblings';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import type { Dependencies } from './dependencies';
import { darkTheme, GradientViewContext, lightTheme, ThemeContext } from './design-system';
import { useBackgroundSync } from './hooks/useBackgroundSync';
import { DependenciesContext } from './hooks/useDependencies';
import { RootNavigator } from './navigation/RootNavigator';
import { createI18n } from './shared/i18n/createI18n';
import { createStore } from './shared/redux/createStore';
import { useAppDispatch, useAppSelector } from './shared/redux/hooks';
import { restoreSession } from './shared/redux/session/restoreSession';
import { selectSettings } from './shared/redux/settings/settingsSlice';
import { CrashBoundary } from './view/screens/startup/CrashBoundary';

export function App({ dependencies }: { dependencies: Dependencies }): ReactElement {
  const [store] = useState(() => createStore(dependencies));
  return (
    <DependenciesContext value={dependencies}>
      <GradientViewContext value={dependencies}>
        <Provider store={store}>
          <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider>
              <KeyboardProvider>
                <RootSiblingParent>
                  <ConfiguredApp />
                </RootSiblingParent>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </Provider>
      </GradientViewContext>
    </DependenciesContext>
  );
}

/** Restores the session, and applies the owner's language and theme. */
function ConfiguredApp(): ReactElement {
  const dispatch = useAppDispatch();
  const { language, theme } = useAppSelector(selectSettings);
  const systemScheme = useColorScheme();
  const i18n = useMemo(() => createI18n(language), [language]);
  const isDark = (theme === 'system' ? systemScheme : theme) === 'dark';

  useEffect(() => void dispatch(restoreSession()), [dispatch]);
  useBackgroundSync();

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeContext value={isDark ? darkTheme : lightTheme}>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        <CrashBoundary>
          <RootNavigator />
        </CrashBoundary>
      </ThemeContext>
    </I18nextProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
