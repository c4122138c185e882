import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo, View, type LayoutChangeEvent } from 'react-native';
import { ListRow } from '../../components/ListRow';

interface CheckVerdictProps {
  isCorrect: boolean;
  /** Given when the student has just pressed Check. Called once with the verdict's vertical offset. */
  onAppear?: (offset: number) => void;
}

export function CheckVerdict({ isCorrect, onAppear }: CheckVerdictProps) {
  const hasAppeared = useRef(false);
  const title = isCorrect ? 'Correct' : 'Not quite';
  const isNewlyChecked = onAppear !== undefined;

  useEffect(() => {
    if (isNewlyChecked) {
      AccessibilityInfo.announceForAccessibility(title);
    }
  }, [isNewlyChecked, title]);

  function handleLayout(event: LayoutChangeEvent) {
    if (!hasAppeared.current) {
      hasAppeared.current = true;
      onAppear?.(event.nativeEvent.layout.y);
    }
  }

  return (
    <View onLayout={handleLayout}>
      <ListRow
        icon={isCorrect ? Check : X}
        tone={isCorrect ? 'success' : 'error'}
        title={title}
        subtitle={
          isCorrect
            ? 'See if your method matches the one below.'
            : 'This one comes back in Review tomorrow.'
        }
      />
    </View>
  );
}
