import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FeedbackProvider } from './components/FeedbackProvider';
import { useAppLifecycle } from './hooks/useAppLifecycle';
import { useFeedback } from './hooks/useFeedback';
import { useReminderSchedule } from './hooks/useReminderSchedule';
import {
  StudyStoreContext,
  useServices,
  useStudyState,
} from './hooks/useStudyStore';
import { RootNavigator } from './navigation/RootNavigator';
import { LaunchScreen } from './screens/system/LaunchScreen';
import { RenderErrorBoundary } from './screens/system/RenderErrorBoundary';
import { StorageNotices } from './screens/system/StorageNotices';
import type { Services } from './services/types';
import { createStudyStore } from './store/createStudyStore';
import { AppearanceContext } from './theme/appearance';
import { layout } from './theme/layout';

function AppearanceProvider({
  fontScale,
  children,
}: {
  fontScale: number;
  children: ReactNode;
}) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { theme, readingScale } = useStudyState(state => ({
    theme: state.settings.theme,
    readingScale: state.settings.readingScale,
  }));
  const { setSystemTheme } = useServices();
  useEffect(() => setSystemTheme(theme), [setSystemTheme, theme]);
  const colorScheme = theme === 'system' ? systemScheme : theme;
  const appearance = useMemo(
    () => ({ colorScheme, fontScale, readingScale }),
    [colorScheme, fontScale, readingScale],
  );
  return (
    <AppearanceContext value={appearance}>
      <StatusBar
        barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </AppearanceContext>
  );
}

function ReminderScheduler() {
  const { showToast } = useFeedback();
  useReminderSchedule(
    useCallback(
      () => showToast('Couldn’t update your reminders.'),
      [showToast],
    ),
  );
  return null;
}

function LoadedApp() {
  const { isLocked, isAwaitingRenewal } = useStudyState(state => ({
    isLocked: state.bank === null,
    isAwaitingRenewal: state.isAwaitingRenewal,
  }));
  useAppLifecycle();
  if (isLocked && isAwaitingRenewal) {
    return <LaunchScreen status="loading" />;
  }
  return (
    // The key closes any open dialog when the app locks.
    <FeedbackProvider key={String(isLocked)}>
      <ReminderScheduler />
      <StorageNotices>
        <RenderErrorBoundary>
          <RootNavigator />
        </RenderErrorBoundary>
      </StorageNotices>
    </FeedbackProvider>
  );
}

function AppContent() {
  const loadStatus = useStudyState(state => state.loadStatus);
  return loadStatus === 'ready' ? (
    <LoadedApp />
  ) : (
    <LaunchScreen status={loadStatus} />
  );
}

interface UpslopeAppProps {
  services: Services;
  /** The system font scale. */
  fontScale: number;
}

/** Requires safe-area insets from a provider above it. */
export function UpslopeApp({ services, fontScale }: UpslopeAppProps) {
  const [studyStore] = useState(() => createStudyStore(services));
  useEffect(() => {
    studyStore.actions.launch();
  }, [studyStore]);
  return (
    <GestureHandlerRootView style={layout.fill}>
      <StudyStoreContext value={studyStore}>
        <AppearanceProvider fontScale={fontScale}>
          <AppContent />
        </AppearanceProvider>
      </StudyStoreContext>
    </GestureHandlerRootView>
  );
}
