import type { OperationName } from '@holdall/domain';
import { reportFailure, useAppDispatch, type AppThunk } from '@holdall/features';
import { useEffect, useState } from 'react';

type ThunkResult<Value> = { status: 'loading' | 'failed' } | { status: 'ready'; value: Value };

/** Runs `thunk`, which must be memoized, and reports a failure under `operation`. */
export function useThunkResult<Value>(
  thunk: AppThunk<Value>,
  operation: OperationName,
): ThunkResult<Value> {
  const dispatch = useAppDispatch();
  const [settled, setSettled] = useState<{ thunk: AppThunk<Value>; result: ThunkResult<Value> }>();
  useEffect(() => {
    let isCurrent = true;
    function storeResult(result: ThunkResult<Value>): void {
      if (isCurrent) {
        setSettled({ thunk, result });
      }
    }
    dispatch(thunk).then(
      (value) => storeResult({ status: 'ready', value }),
      (error) => {
        dispatch(reportFailure(operation, error));
        storeResult({ status: 'failed' });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, operation, thunk]);
  return settled?.thunk === thunk ? settled.result : { status: 'loading' };
}
