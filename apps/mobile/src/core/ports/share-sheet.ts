interface ShareResult {
  /** `false` if the receiving app may still be reading the file, as on Android. */
  readonly isFileReleased: boolean;
}

export interface ShareSheet {
  /** Shares the `TemporaryFileStore` file at `temporaryPath`. Also resolves if the user cancels. */
  shareFile(temporaryPath: string, mimeType: string): Promise<ShareResult>;
  /** Closes the share sheet if it is open above the app. */
  dismissSheet(): Promise<void>;
}
