import {
  CircleCheck,
  CircleX,
  ClockAlert,
  HeartOff,
  HeartPulse,
  Hourglass,
  Pause,
  Play,
  ScrollText,
  TimerOff,
} from 'lucide-react';

export const stateIcons = {
  new: Hourglass,
  up: HeartPulse,
  running: Play,
  late: ClockAlert,
  silent: HeartOff,
  stuck: TimerOff,
  failed: CircleX,
  paused: Pause,
};

export const callIcons = { success: CircleCheck, failure: CircleX, start: Play, log: ScrollText };
