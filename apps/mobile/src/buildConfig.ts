/** The public values that differ between deployments. Set them before a release build. */
export const BUILD_CONFIG = {
  /** The HTTPS address of the backup server, without a trailing slash. */
  serverUrl: 'https://backup.holdall.example',
  /**
   * The OAuth client of type "Web application", which is the audience of Google ID tokens. The
   * audience of Apple ID tokens is the bundle identifier, so it needs no value here.
   */
  googleWebClientId: '',
};
