/** noble has no timeouts of its own. `operationName` begins the error's message. */
export function rejectOnTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
  operationName: string,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`${operationName} timed out after ${timeoutMs} ms.`)),
      timeoutMs,
    );
    void promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
