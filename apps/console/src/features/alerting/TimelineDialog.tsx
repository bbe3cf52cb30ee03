import { useAlertWords } from '@multipush/client/alerting/alert-words';
import { useAlertStory } from '@multipush/client/sending/use-timeline';
import { Dialog } from '../../ui/Dialog.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { StoryTimeline } from '../sending/StoryTimeline.tsx';

export default function TimelineDialog({ messageId, onClose }: { messageId: string; onClose: () => void }) {
  return (
    <Dialog title={useAlertWords()('timeline')} onClose={onClose}>
      <QueryState query={useAlertStory(messageId)}>{(story) => <StoryTimeline story={story} />}</QueryState>
    </Dialog>
  );
}
