export const STALL_TIMEOUT_MS = 15_000;

type TransferOptions = { signal: AbortSignal; onProgress: () => void };

/** Runs `transfer`, and aborts it and rejects after `STALL_TIMEOUT_MS` without progress. */
export function runWithStallTimeout<Result>(
  transfer: (options: TransferOptions) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  return new Promise<Result>((resolve, reject) => {
    const restartTimer = () => {
      clearTimeout(timer);
      timer = setTimeout(() => {
        reject(new Error(`The transfer made no progress for ${STALL_TIMEOUT_MS} ms.`));
        controller.abort();
      }, STALL_TIMEOUT_MS);
    };
    restartTimer();
    transfer({ signal: controller.signal, onProgress: restartTimer }).then(resolve, reject);
  }).finally(() => clearTimeout(timer));
}
