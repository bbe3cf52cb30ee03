import { CircleX, ClockAlert, HeartOff, HeartPulse, Hourglass, Pause, TimerOff } from 'lucide-react';

export const stateIcons = {
  new: Hourglass,
  up: HeartPulse,
  late: ClockAlert,
  silent: HeartOff,
  stuck: TimerOff,
  failed: CircleX,
  paused: Pause,
};
