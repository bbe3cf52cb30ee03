export interface DeviceTables {
  webPushKeys: { sealedKeys: string };
  pushReports: { messageId: string; deviceId: string; deviceName: string; shownAt: Date };
}

declare module '../../db/tables.ts' {
  interface Tables extends DeviceTables {}
}
