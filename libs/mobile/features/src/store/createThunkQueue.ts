import { createTaskQueue, type TaskQueue } from '@holdall/storage';
import type { AppThunk, Dependencies } from '../store/types';

type EnqueueThunk = <Result>(thunk: AppThunk<Result>) => AppThunk<Result>;

/** Returns a wrapper whose thunks run one at a time in each store. Nesting two would deadlock. */
export function createThunkQueue(): EnqueueThunk {
  const queues = new WeakMap<Dependencies, TaskQueue>();
  return (thunk) => (dispatch, _getState, dependencies) => {
    const enqueueTask = queues.get(dependencies) ?? createTaskQueue();
    queues.set(dependencies, enqueueTask);
    return enqueueTask(() => dispatch(thunk));
  };
}
