/** Where the refresh token is kept. */
export interface TokenStorage {
  /** True in a browser, where the server keeps the token in a cookie that the app cannot read. */
  usesCookie: boolean;
  read(): Promise<string | undefined>;
  write(refreshToken: string | undefined): Promise<void>;
}
