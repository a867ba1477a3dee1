/** The backup server at one address. */
export interface BackupApi {
  readonly serverUrl: string;
}

export interface BackupService {
  /** The address from the build settings, or `null` if the build has none. */
  readonly defaultServerUrl: string | null;
  /** `false` in release builds, which require HTTPS. */
  readonly isHttpAllowed: boolean;
  createApi(serverUrl: string): BackupApi;
}
