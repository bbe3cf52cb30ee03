import type { HeartbeatState } from '@multipush/client/alerting/use-heartbeats';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import HeartOff from 'lucide-react-native/icons/heart-off';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import TimerOff from 'lucide-react-native/icons/timer-off';

export const stateIcons: Record<HeartbeatState, LucideIcon> = {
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
