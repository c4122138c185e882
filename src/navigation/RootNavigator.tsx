import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { BankContext } from '../hooks/useBank';
import { useStudyState } from '../hooks/useStudyStore';
import { LegalScreen } from '../screens/legal/LegalScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { ChangePlanScreen } from '../screens/paywall/ChangePlanScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { CustomDrillSetupScreen } from '../screens/practice/CustomDrillSetupScreen';
import { DomainDrillSetupScreen } from '../screens/practice/DomainDrillSetupScreen';
import { ModuleSetupScreen } from '../screens/practice/ModuleSetupScreen';
import { TestIntroScreen } from '../screens/practice/TestIntroScreen';
import { DomainMasteryScreen } from '../screens/progress/DomainMasteryScreen';
import { SessionHistoryScreen } from '../screens/progress/SessionHistoryScreen';
import { QuestionReviewScreen } from '../screens/questionReview/QuestionReviewScreen';
import { FlashcardsScreen } from '../screens/review/FlashcardsScreen';
import { SessionScreen } from '../screens/session/SessionScreen';
import { StudySettingsScreen } from '../screens/settings/StudySettingsScreen';
import { useAppearance, useThemeColors } from '../theme/appearance';
import type { RootStackParams } from './routes';
import { StudyTabs } from './StudyTabs';
import { useExpiryNavigation } from './useExpiryNavigation';

const Stack = createNativeStackNavigator<RootStackParams>();

type Access = 'locked' | 'onboarding' | 'unlocked';

function AccessNavigator({ access }: { access: Access }) {
  const colors = useThemeColors();
  const { colorScheme } = useAppearance();
  const isMotionReduced = useReducedMotion();
  const navigationRef = useNavigationContainerRef<RootStackParams>();
  const [isReady, setIsReady] = useState(false);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colorScheme, colors],
  );
  useExpiryNavigation(navigationRef, isReady);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'default',
        }}
      >
        {access === 'locked' && (
          <Stack.Screen name="Paywall" component={PaywallScreen} />
        )}
        {access === 'onboarding' && (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        {access === 'unlocked' && (
          <>
            <Stack.Screen name="Tabs" component={StudyTabs} />
            <Stack.Screen name="TestIntro" component={TestIntroScreen} />
            <Stack.Screen name="ModuleSetup" component={ModuleSetupScreen} />
            <Stack.Screen
              name="DomainDrillSetup"
              component={DomainDrillSetupScreen}
            />
            <Stack.Screen
              name="CustomDrillSetup"
              component={CustomDrillSetupScreen}
            />
            <Stack.Screen name="Session" component={SessionScreen} />
            <Stack.Screen
              name="QuestionReview"
              component={QuestionReviewScreen}
            />
            <Stack.Screen name="Flashcards" component={FlashcardsScreen} />
            <Stack.Screen
              name="DomainMastery"
              component={DomainMasteryScreen}
            />
            <Stack.Screen name="History" component={SessionHistoryScreen} />
            <Stack.Screen name="Settings" component={StudySettingsScreen} />
            <Stack.Screen name="ChangePlan" component={ChangePlanScreen} />
          </>
        )}
        <Stack.Screen name="Legal" component={LegalScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/** While the app is locked, neither the bank nor any route to a question exists. */
export function RootNavigator() {
  const { bank, isOnboarded } = useStudyState(state => ({
    bank: state.bank,
    isOnboarded: state.settings.onboarded,
  }));
  const unlockedAccess = isOnboarded ? 'unlocked' : 'onboarding';
  const access = bank === null ? 'locked' : unlockedAccess;
  return (
    <BankContext value={bank}>
      {/* The key discards the navigation state whenever access changes. */}
      <AccessNavigator key={access} access={access} />
    </BankContext>
  );
}
