import type { Logger } from 'winston';
import type { VerifyIdToken } from './identity/idTokenVerifier';
import type { ArchiveStorage, SessionRepository } from './storage/interfaces';

export interface Dependencies extends ArchiveStorage {
  sessionRepository: SessionRepository;
  verifyIdToken: VerifyIdToken;
  /** Rejects when the instance cannot serve requests. */
  checkHealth: () => Promise<void>;
  ownerIdSecret: string;
  trustedProxyCount: number;
  logger: Logger;
}
