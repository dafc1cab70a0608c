export { selectDraftById, selectDrafts } from './draftsSlice';
export * from './draftThunks';
