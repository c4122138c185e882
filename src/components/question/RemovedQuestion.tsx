import FileX from 'lucide-react-native/icons/file-x';
import { MessageState } from '../MessageState';

/** Stands in for a stored question id that is no longer in the bank. */
export function RemovedQuestion() {
  return (
    <MessageState
      icon={FileX}
      title="This question was retired"
      message="An update removed it from Upslope. Move on to the next one."
    />
  );
}
