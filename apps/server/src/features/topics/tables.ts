export interface TopicTables {}
