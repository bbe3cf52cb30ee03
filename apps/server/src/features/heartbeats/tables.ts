export interface HeartbeatTables {}
