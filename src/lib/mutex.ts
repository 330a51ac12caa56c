/** Returns a function that starts each operation once the previous one has settled. */
export function createMutex() {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return function runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  };
}
