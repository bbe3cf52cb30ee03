import { BellOff, CircleCheck, CircleDashed, CircleX, Clock, Inbox, SkipForward } from 'lucide-react';

export const statusIcons = {
  queued: Clock,
  sending: CircleDashed,
  delivered: CircleCheck,
  failed: CircleX,
  silenced: BellOff,
  inboxOnly: Inbox,
  superseded: SkipForward,
};
