export interface Credentials {
  /** The tokens are used only with the local data of this user. */
  userId: string;
  accessToken: string;
  refreshToken: string;
}

export interface TokenStorage {
  load(): Promise<Credentials | null>;
  save(credentials: Credentials): Promise<void>;
  clear(): Promise<void>;
}
