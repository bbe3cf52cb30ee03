import type { Screens, Tab } from '../../navigation/routes.ts';

export type TopicsParams = {
  TopicDetail: { topicId: string };
  Report: { topicId: string; messageId?: string };
};

export const topicsScreens: Screens<TopicsParams> = {};

export const topicsTab: Tab | undefined = undefined;
