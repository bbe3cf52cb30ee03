export const topicErrors = {
  topic_not_found: [404, 'no such topic'],
  invite_not_found: [404, 'no topic has this invite code'],
  post_not_found: [404, 'no such post'],
  report_not_found: [404, 'no such report'],
  topic_not_approved: [409, 'this topic cannot broadcast until it is approved'],
  topic_suspended: [409, 'this topic is suspended'],
  topic_changed: [409, 'the topic has changed since it was loaded; look at it again'],
  post_already_sent: [409, 'this post has already gone out'],
  already_reported: [409, 'you have already reported this'],
  too_many_topics: [409, 'this account owns as many topics as it may'],
  too_many_posts: [429, 'this topic is posting too often'],
} as const;
