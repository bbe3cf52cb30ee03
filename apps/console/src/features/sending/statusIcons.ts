import { CircleCheck, CircleDashed, CircleX, Clock } from 'lucide-react';

export const statusIcons = { queued: Clock, sending: CircleDashed, delivered: CircleCheck, failed: CircleX };
