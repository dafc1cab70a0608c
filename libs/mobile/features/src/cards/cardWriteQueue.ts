import { createThunkQueue } from '../store/createThunkQueue';

/** Makes a limit check, its write and its file changes atomic with respect to other card writes. */
export const enqueueCardWrite = createThunkQueue();
