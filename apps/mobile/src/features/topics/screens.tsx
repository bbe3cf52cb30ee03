import Rss from 'lucide-react-native/icons/rss';
import type { Screens, Tab } from '../../navigation/routes.ts';
import { TopicsScreen } from './browse/TopicsScreen.tsx';
import { ComposerScreen } from './composer/ComposerScreen.tsx';
import { PostScreen } from './detail/PostScreen.tsx';
import { TopicDetailScreen } from './detail/TopicDetailScreen.tsx';
import { TopicEditorScreen } from './editor/TopicEditorScreen.tsx';
import { ReportScreen } from './ReportScreen.tsx';

export type TopicsParams = {
  TopicDetail: { topicId: string };
  TopicEditor: { topicId: string } | undefined;
  BroadcastComposer: { topicId: string };
  Post: { messageId: string; isOwn?: boolean };
  Report: { topicId: string; messageId?: string };
};

export const topicsScreens: Screens<TopicsParams> = {
  TopicDetail: TopicDetailScreen,
  TopicEditor: TopicEditorScreen,
  BroadcastComposer: ComposerScreen,
  Post: PostScreen,
  Report: ReportScreen,
};

export const topicsTab: Tab = { label: { en: 'Topics', zh: '主题' }, icon: Rss, Screen: TopicsScreen };
