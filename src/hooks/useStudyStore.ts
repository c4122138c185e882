import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { QuestionProgress } from '../domain/study/questionFilter';
import type { Services } from '../services/types';
import type { StudyActions, StudyStore } from '../store/createStudyStore';
import { selectQuestionProgress } from '../store/selectors';
import type { StudyState } from '../store/storeCore';

export const StudyStoreContext = createContext<StudyStore | null>(null);

export function useStudyStore(): StudyStore {
  const studyStore = useContext(StudyStoreContext);
  if (studyStore === null) {
    throw new Error('useStudyStore requires a StudyStoreContext provider');
  }
  return studyStore;
}

/** Re-renders when the result of `selector` changes, compared shallowly. */
export function useStudyState<Selection>(
  selector: (state: StudyState) => Selection,
): Selection {
  return useStore(useStudyStore().store, useShallow(selector));
}

export function useStudyActions(): StudyActions {
  return useStudyStore().actions;
}

export function useServices(): Services {
  return useStudyStore().services;
}

export function useQuestionProgress(): QuestionProgress {
  return useStudyState(selectQuestionProgress);
}
