import CircleAlert from 'lucide-react-native/icons/circle-alert';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { Button } from '../../components/Button';
import { DialogCard } from '../../components/DialogCard';
import { ModalLayer } from '../../components/ModalLayer';
import { Overline } from '../../components/Overline';
import { SheetPanel } from '../../components/SheetPanel';
import { TextSizePicker } from '../../components/TextSizePicker';
import type { Section } from '../../domain/bank/taxonomy';
import { formatCount } from '../../domain/format';
import { countAnswered } from '../../domain/session/sessionQueries';
import { describeForm } from '../../domain/session/sessionTitles';
import { useStageActions, useStageState } from '../session/stageContext';
import { NavigatorGrid } from './NavigatorGrid';
import { ReferenceSheet } from './ReferenceSheet';
import { SectionDirections } from './SectionDirections';

const OVERLAY_LABELS = {
  navigator: 'Questions',
  submit: 'Submit',
  leave: 'Leave',
  abandon: 'End without a score',
  directions: 'Directions',
  reference: 'Reference sheet',
  textSize: 'Text size',
} as const;

export type OverlayName = keyof typeof OVERLAY_LABELS;

interface PlayerOverlaysProps {
  overlay: OverlayName;
  section: Section;
  onChange: (overlay: OverlayName | null) => void;
  onLeave: () => void;
}

function OverlayContent({
  overlay,
  section,
  onChange,
  onLeave,
}: PlayerOverlaysProps) {
  const { editModule, submitModule, abandonSession } = useStageActions();
  const { title, isModule, isTimed, unansweredCount } = useStageState(
    (module, session) => ({
      title: module.form ? describeForm(module.form) : session.title,
      isModule: module.form !== null,
      isTimed: module.timeLimitMs !== null,
      unansweredCount: module.questionIds.length - countAnswered(module),
    }),
  );
  const closeOverlay = () => onChange(null);

  switch (overlay) {
    case 'navigator':
      return (
        <SheetPanel
          title={title}
          onClose={closeOverlay}
          footer={
            <Button
              label={isModule ? 'Submit module' : 'Finish and see results'}
              onPress={
                unansweredCount > 0 ? () => onChange('submit') : submitModule
              }
            />
          }
        >
          <NavigatorGrid
            onSelect={questionIndex => {
              editModule({ kind: 'navigate', questionIndex });
              closeOverlay();
            }}
          />
        </SheetPanel>
      );
    case 'submit':
      return (
        <DialogCard
          icon={CircleAlert}
          title={formatCount(unansweredCount, 'unanswered question')}
          message="You can’t come back after you submit. A wrong answer costs nothing, so a guess beats a blank."
          actions={[{ label: 'Submit anyway', onPress: submitModule }]}
          closeLabel="Keep working"
          onClose={() => onChange('navigator')}
        />
      );
    case 'leave':
      return (
        <DialogCard
          icon={DoorOpen}
          title={isTimed ? 'The clock keeps running' : 'Take a break?'}
          message={
            isTimed
              ? 'Your answers are saved. If time runs out while you’re away, they’re submitted as they are.'
              : 'Your answers are saved. Pick up from Home whenever you like.'
          }
          actions={[
            {
              label: 'Leave for now',
              onPress: () => {
                closeOverlay();
                onLeave();
              },
            },
            {
              label: 'End without a score',
              variant: 'secondary',
              onPress: isTimed ? () => onChange('abandon') : abandonSession,
            },
          ]}
          closeLabel="Keep working"
          onClose={closeOverlay}
        />
      );
    case 'abandon':
      return (
        <DialogCard
          icon={CircleAlert}
          title="End for good?"
          message="The answers you entered are graded and kept, but you can’t resume."
          actions={[
            { label: 'End now', variant: 'danger', onPress: abandonSession },
          ]}
          closeLabel="Keep working"
          onClose={closeOverlay}
        />
      );
    case 'directions':
      return (
        <SheetPanel title="Directions" onClose={closeOverlay}>
          <SectionDirections section={section} />
          <Overline text="Text size" />
          <TextSizePicker />
        </SheetPanel>
      );
    case 'reference':
      return (
        <SheetPanel title="Reference sheet" onClose={closeOverlay}>
          <ReferenceSheet />
        </SheetPanel>
      );
    case 'textSize':
      return (
        <SheetPanel title="Text size" onClose={closeOverlay}>
          <TextSizePicker />
        </SheetPanel>
      );
  }
}

export function PlayerOverlays(props: PlayerOverlaysProps) {
  return (
    <ModalLayer
      label={OVERLAY_LABELS[props.overlay]}
      onClose={() => props.onChange(null)}
    >
      <OverlayContent {...props} />
    </ModalLayer>
  );
}
