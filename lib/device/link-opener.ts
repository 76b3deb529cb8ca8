export interface LinkOpener {
  /** Resolves to `false` when no installed app handles `url`. Never rejects. */
  openUrl(url: string): Promise<boolean>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}
