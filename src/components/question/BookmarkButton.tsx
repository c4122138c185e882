import Bookmark from 'lucide-react-native/icons/bookmark';
import { useStudyActions, useStudyState } from '../../hooks/useStudyStore';
import { IconButton } from '../IconButton';

export function BookmarkButton({ questionId }: { questionId: string }) {
  const isBookmarked = useStudyState(state => questionId in state.bookmarks);
  const { toggleBookmark } = useStudyActions();
  return (
    <IconButton
      icon={Bookmark}
      size={20}
      label={isBookmarked ? 'Remove bookmark' : 'Bookmark'}
      isFilled={isBookmarked}
      onPress={() => toggleBookmark(questionId)}
    />
  );
}
