import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Domain } from '../domain/bank/taxonomy';

export type TabParams = {
  Home: undefined;
  Practice: undefined;
  Review: undefined;
  Browse: undefined;
  Progress: undefined;
};

export type LegalDocumentName = 'terms' | 'privacy' | 'licenses';

export type RootStackParams = {
  Paywall: undefined;
  Onboarding: { stepIndex: number } | undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  TestIntro: undefined;
  ModuleSetup: undefined;
  DomainDrillSetup: { domain?: Domain } | undefined;
  CustomDrillSetup: undefined;
  /** The player while the session is active, and its results once it has ended. */
  Session: { sessionId: string };
  /** With `sessionId` the screen shows the student's responses in that session. */
  QuestionReview: {
    questionIds: string[];
    initialIndex: number;
    sessionId?: string;
  };
  /** Without `domain` the deck is every due card. */
  Flashcards: { domain?: Domain };
  DomainMastery: { domain: Domain };
  History: undefined;
  Settings: undefined;
  ChangePlan: undefined;
  Legal: { documentName: LegalDocumentName };
};

export type RootScreenProps<Name extends keyof RootStackParams> =
  NativeStackScreenProps<RootStackParams, Name>;
