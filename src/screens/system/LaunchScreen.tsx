import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { View } from 'react-native';
import { BrandMark } from '../../components/BrandMark';
import { MessageState } from '../../components/MessageState';
import { PageBackground } from '../../components/PageBackground';
import { StackPage } from '../../components/StackPage';
import { useStudyActions } from '../../hooks/useStudyStore';
import type { StudyState } from '../../store/storeCore';
import { layout } from '../../theme/layout';

/** Shown until the stored data has loaded, and when it cannot be. */
export function LaunchScreen({
  status,
}: {
  status: Exclude<StudyState['loadStatus'], 'ready'>;
}) {
  const { launch } = useStudyActions();
  if (status === 'loading') {
    return (
      <PageBackground>
        <View
          accessible
          role="progressbar"
          aria-label="Opening Upslope"
          style={[layout.fill, layout.centered]}
        >
          <BrandMark size={96} />
        </View>
      </PageBackground>
    );
  }
  const retry = { label: 'Retry', onPress: launch };
  return (
    <StackPage>
      {status === 'failed' ? (
        <MessageState
          icon={HardDrive}
          title="Couldn’t open your progress"
          message="Nothing was erased. Try again, or restart your phone if this keeps happening."
          action={retry}
        />
      ) : (
        <MessageState
          icon={CircleArrowUp}
          title="Update Upslope to continue"
          message="Your progress was saved by a newer version. It’s safe, and it opens once you update from the store."
          action={retry}
        />
      )}
    </StackPage>
  );
}
