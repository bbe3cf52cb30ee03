export interface WeChat {
  isAvailable(): Promise<boolean>;
  /** Gives the code for the server to exchange, or nothing if the user declined. */
  authorize(): Promise<string | undefined>;
  shareLink(link: { url: string; title: string }): Promise<void>;
}

export interface AccountPlatform {
  wechat?: WeChat;
}
