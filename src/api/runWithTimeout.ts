import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 20_000;

/**
 * Rejects on timeout or cancellation even when `operation` ignores its signal, as the Firebase token refresh does.
 */
export function runWithTimeout<Result>(
  operation: (signal: AbortSignal) => Promise<Result>,
  callerSignal?: AbortSignal,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    const timer = setTimeout(
      () => abortOperation(new ApiError('timeout', `Request exceeded ${REQUEST_TIMEOUT_MS} ms`)),
      REQUEST_TIMEOUT_MS,
    );

    function removeListeners(): void {
      clearTimeout(timer);
      callerSignal?.removeEventListener('abort', handleCancellation);
    }

    function abortOperation(error: ApiError): void {
      removeListeners();
      reject(error);
      controller.abort();
    }

    function handleCancellation(): void {
      abortOperation(new ApiError('cancelled', 'Request was aborted by its signal'));
    }

    if (callerSignal?.aborted) {
      handleCancellation();
      return;
    }
    callerSignal?.addEventListener('abort', handleCancellation);
    operation(controller.signal).then(resolve, reject).finally(removeListeners);
  });
}
