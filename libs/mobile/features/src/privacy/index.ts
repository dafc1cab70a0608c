export {
  LOCK_TIMEOUT_MINUTES,
  selectAppLock,
  selectIsAppLocked,
  selectIsAppLockEnabled,
  type LockTimeoutMinutes,
} from './appLockSlice';
export { authenticateOwner, setAppLockEnabled, setLockTimeout, unlockApp } from './appLockThunks';
export * from './copyFieldValue';
export * from './deleteAllData';
export { clearDiagnostics, selectDiagnosticRecords, shareDiagnostics } from './diagnostics';
export * from './shareCardText';
