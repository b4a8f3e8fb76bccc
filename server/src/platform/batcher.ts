const MAX_BATCH_SIZE = 500;

type Waiter<Input, Output> = {
  input: Input;
  resolve: (output: Output) => void;
  reject: (error: unknown) => void;
};

/**
 * Groups concurrent writes into one commit. One batch runs at a time, and the
 * inputs that arrive meanwhile form the next. `runBatch` returns one output per input.
 */
export function createBatcher<Input, Output>(
  runBatch: (inputs: Input[]) => Promise<Output[]>,
): (input: Input) => Promise<Output> {
  const waiters: Waiter<Input, Output>[] = [];
  let isDraining = false;

  async function drainWaiters(): Promise<void> {
    while (waiters.length > 0) {
      const batch = waiters.splice(0, MAX_BATCH_SIZE);
      try {
        const outputs = await runBatch(batch.map(waiter => waiter.input));
        outputs.forEach((output, index) => batch[index]?.resolve(output));
      } catch (error) {
        batch.forEach(waiter => waiter.reject(error));
      }
    }
    isDraining = false;
  }

  return input =>
    new Promise((resolve, reject) => {
      waiters.push({input, resolve, reject});
      if (!isDraining) {
        isDraining = true;
        setImmediate(drainWaiters);
      }
    });
}
