import { createContext, useContext, useMemo, useState } from 'react';
import type { ModuleEdit } from '../../domain/session/moduleEdits';
import { getStageKey } from '../../domain/session/sessionMachine';
import { getCurrentModule } from '../../domain/session/sessionQueries';
import type {
  Session,
  SessionModule,
} from '../../domain/session/sessionSchema';
import {
  useStudyActions,
  useStudyState,
  useStudyStore,
} from '../../hooks/useStudyStore';
import { selectSession } from '../../store/selectors';

/** One module or break of an active session. */
export interface Stage {
  sessionId: string;
  stageKey: string;
}

export const StageContext = createContext<Stage | null>(null);

export function useStage(): Stage {
  const stage = useContext(StageContext);
  if (stage === null) {
    throw new Error('useStage requires a StageContext provider');
  }
  return stage;
}

/** Selects from the stage's session and its current module, comparing results shallowly. */
export function useStageState<Selection>(
  selector: (module: SessionModule, session: Session) => Selection,
): Selection {
  const { sessionId, stageKey } = useStage();
  const { store } = useStudyStore();
  const [initialSession] = useState(() =>
    selectSession(store.getState(), sessionId),
  );
  return useStudyState(state => {
    const current = selectSession(state, sessionId);
    // Selectors run once more after the stage has ended, just before its components unmount.
    const session =
      current && getStageKey(current) === stageKey ? current : initialSession;
    if (session === undefined) {
      throw new Error(`Session ${sessionId} is not in memory`);
    }
    return selector(getCurrentModule(session), session);
  });
}

/** Each action is bound to this stage, so that a late tap cannot reach the next one. */
export function useStageActions() {
  const { sessionId, stageKey } = useStage();
  const { dispatchSessionEvent } = useStudyActions();
  return useMemo(
    () => ({
      editModule: (edit: ModuleEdit) =>
        dispatchSessionEvent(sessionId, { kind: 'edit', stageKey, edit }),
      submitModule: () =>
        dispatchSessionEvent(sessionId, { kind: 'submit', stageKey }),
      continueSession: () =>
        dispatchSessionEvent(sessionId, { kind: 'continue', stageKey }),
      abandonSession: () =>
        dispatchSessionEvent(sessionId, { kind: 'abandon' }),
    }),
    [dispatchSessionEvent, sessionId, stageKey],
  );
}
