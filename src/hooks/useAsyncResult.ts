import { useCallback, useEffect, useState } from 'react';

export type AsyncResult<Value> =
  { status: 'loading' | 'failed' } | { status: 'loaded'; value: Value };

/** Calls `loadValue` on mount, whenever its identity changes, and on `retry`. */
export function useAsyncResult<Value>(loadValue: () => Promise<Value>): {
  result: AsyncResult<Value>;
  retry: () => void;
} {
  const [result, setResult] = useState<AsyncResult<Value>>({
    status: 'loading',
  });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    loadValue().then(
      value => isCurrent && setResult({ status: 'loaded', value }),
      () => isCurrent && setResult({ status: 'failed' }),
    );
    return () => {
      isCurrent = false;
    };
  }, [loadValue, attemptCount]);

  const retry = useCallback(() => {
    setResult({ status: 'loading' });
    setAttemptCount(count => count + 1);
  }, []);
  return { result, retry };
}
