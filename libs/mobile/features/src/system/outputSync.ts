import type { OperationName } from '@holdall/domain';
import { createCoalescedTask, createTaskQueue } from '@holdall/storage';
import { enterForeground, reportFailure } from '../app/actions';
import type { FeatureContext, RootState } from '../store/types';
import { selectIsVaultCurrent } from './systemSlice';

interface OutputSyncOptions {
  operation: OperationName;
  /** They run on every action, so each must be cheap or memoised. */
  inputSelectors: ((state: RootState) => unknown)[];
  /** Makes the output match the current state. Calls never overlap. */
  updateOutput: () => Promise<void>;
}

/** Updates an output at launch, when an input changes, and on foreground to retry a failure. */
export function startOutputSync(
  { dispatch, getState, startListening }: FeatureContext,
  { operation, inputSelectors, updateOutput }: OutputSyncOptions,
): void {
  const selectors = [selectIsVaultCurrent, ...inputSelectors];

  async function runUpdate(): Promise<void> {
    if (selectIsVaultCurrent(getState())) {
      await updateOutput().catch((error) => dispatch(reportFailure(operation, error)));
    }
  }

  startListening({
    predicate: (action, state, previousState) =>
      enterForeground.match(action) ||
      selectors.some((selectInput) => selectInput(state) !== selectInput(previousState)),
    effect: createCoalescedTask(createTaskQueue(), runUpdate),
  });
}
