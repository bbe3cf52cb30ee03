import type { TopicCategory } from '@multipush/contract/topics';
import { Activity, CloudSun, Coffee, Cpu, Hash, type LucideIcon, Newspaper, TrendingUp } from 'lucide-react';

export const categoryIcons: Record<TopicCategory, LucideIcon> = {
  briefing: Newspaper,
  weather: CloudSun,
  markets: TrendingUp,
  tech: Cpu,
  status: Activity,
  life: Coffee,
  other: Hash,
};
