export * from './actions';
export * from './appSlice';
export * from './launch';
export { runSystemInteraction } from './lifecycle';
