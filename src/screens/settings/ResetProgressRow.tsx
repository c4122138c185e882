import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ListRow } from '../../components/ListRow';
import { useFeedback } from '../../hooks/useFeedback';
import { useStudyActions } from '../../hooks/useStudyStore';

export function ResetProgressRow() {
  const { showDialog, showToast } = useFeedback();
  const { resetProgress } = useStudyActions();

  const eraseProgress = () => {
    resetProgress();
    showToast('Your progress was reset.');
  };
  const showSecondConfirmation = () =>
    showDialog({
      icon: TriangleAlert,
      title: 'This can’t be undone',
      message:
        'Your progress is stored only on this device, so there’s no copy to bring back.',
      actions: [
        {
          label: 'Erase everything',
          variant: 'danger',
          onPress: eraseProgress,
        },
      ],
      closeLabel: 'Keep my progress',
    });
  const showFirstConfirmation = () =>
    showDialog({
      icon: Trash,
      title: 'Reset your progress?',
      message:
        'This erases your scores, answers, reviews, bookmarks and streak. Your purchase and settings stay.',
      actions: [
        { label: 'Reset', variant: 'danger', onPress: showSecondConfirmation },
      ],
      closeLabel: 'Cancel',
    });

  return (
    <ListRow
      icon={Trash}
      tone="error"
      title="Reset progress"
      subtitle="Keeps your purchase"
      onPress={showFirstConfirmation}
    />
  );
}
