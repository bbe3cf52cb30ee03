import { CircleX, ClockAlert, HeartOff, HeartPulse, Hourglass, Pause } from 'lucide-react';

export const stateIcons = {
  new: Hourglass,
  up: HeartPulse,
  late: ClockAlert,
  silent: HeartOff,
  failed: CircleX,
  paused: Pause,
};
