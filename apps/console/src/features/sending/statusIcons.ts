import { CircleCheck, CircleX, Clock, LoaderCircle } from 'lucide-react';

export const statusIcons = { queued: Clock, sending: LoaderCircle, delivered: CircleCheck, failed: CircleX };
