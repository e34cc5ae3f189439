import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {Swipe, Vibe} from '../domain/records';
import type {Mood} from '../domain/vocabulary';
import type {ListSource} from '../hooks/useTitleList';

export type TabParamList = {
  Home: undefined;
  Search: undefined;
  Chat: undefined;
  Tonight: undefined;
  Taste: undefined;
};

export type StackParamList = {
  /** Onboarding on a first launch and the tabs afterwards, so that a link has one screen behind it. */
  Main: NavigatorScreenParams<TabParamList> | undefined;
  Results: {mood: Mood};
  Browse: {heading: string; source: ListSource};
  VibeCheck: undefined;
  /** `deckId` names picks that are already loaded. Without it, the deck requests its own. */
  Deck: {vibe: Vibe; deckId?: string};
  Together: undefined;
  /** `kind` is unvalidated, since it can come from a link. */
  TitleDetail: {kind: string; id: string; source?: Swipe['source']};
  Settings: undefined;
  Library: undefined;
  ImportHistory: undefined;
  Backup: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
