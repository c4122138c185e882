import { DOMAINS, type Domain } from '../bank/taxonomy';
import type { Question } from '../bank/types';
import { groupItems } from '../collections';
import {
  isCorrectResponse,
  listSessionItems,
  type SessionItem,
} from './sessionQueries';
import type { Session } from './sessionSchema';

export type ResultFilter = 'all' | 'wrong' | 'marked';

/** The questions that an ended session's results list. One that ended early lists only those that were opened. */
export function listResultItems(session: Session): SessionItem[] {
  return listSessionItems(session).filter(
    item =>
      session.status === 'completed' ||
      item.questionId in item.module.responses,
  );
}

/** An omitted question counts as wrong. */
export function filterResultItems(
  items: readonly SessionItem[],
  filter: ResultFilter,
): SessionItem[] {
  return items.filter(
    ({ response }) =>
      filter === 'all' ||
      (filter === 'wrong' ? !isCorrectResponse(response) : response.marked),
  );
}

export function tallyDomains(
  items: readonly SessionItem[],
  questionsById: ReadonlyMap<string, Question>,
): { domain: Domain; correctCount: number; questionCount: number }[] {
  const itemsByDomain = groupItems(
    items,
    item => questionsById.get(item.questionId)?.domain,
  );
  return DOMAINS.flatMap(domain => {
    const domainItems = itemsByDomain.get(domain);
    return domainItems
      ? [
          {
            domain,
            correctCount: domainItems.filter(item =>
              isCorrectResponse(item.response),
            ).length,
            questionCount: domainItems.length,
          },
        ]
      : [];
  });
}
