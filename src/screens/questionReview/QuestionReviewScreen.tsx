import { StoredSession } from '../../components/StoredSession';
import type { RootScreenProps } from '../../navigation/routes';
import { QuestionPager } from './QuestionPager';

export function QuestionReviewScreen({
  route,
}: RootScreenProps<'QuestionReview'>) {
  const { sessionId, questionIds, initialIndex } = route.params;
  const pagerProps = { questionIds, initialIndex };
  return sessionId === undefined ? (
    <QuestionPager {...pagerProps} />
  ) : (
    <StoredSession
      sessionId={sessionId}
      renderSession={session => (
        <QuestionPager {...pagerProps} session={session} />
      )}
    />
  );
}
