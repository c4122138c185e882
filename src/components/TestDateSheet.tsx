import { useStudyActions, useStudyState } from '../hooks/useStudyStore';
import { Button } from './Button';
import { ModalLayer } from './ModalLayer';
import { SheetPanel } from './SheetPanel';
import { TestDateCalendar } from './TestDateCalendar';

export function TestDateSheet({ onClose }: { onClose: () => void }) {
  const testDate = useStudyState(state => state.settings.testDate);
  const { updateSettings } = useStudyActions();
  return (
    <ModalLayer label="Test date" onClose={onClose}>
      <SheetPanel
        title="Test date"
        onClose={onClose}
        footer={
          <>
            <Button label="Done" onPress={onClose} />
            <Button
              label="Clear date"
              variant="text"
              isDisabled={testDate === null}
              onPress={() => updateSettings({ testDate: null })}
            />
          </>
        }
      >
        <TestDateCalendar
          testDate={testDate}
          onChange={date => updateSettings({ testDate: date })}
        />
      </SheetPanel>
    </ModalLayer>
  );
}
