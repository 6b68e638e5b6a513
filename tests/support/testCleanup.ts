type Cleanup = () => void | Promise<void>;

const cleanups: Cleanup[] = [];

/** Runs `cleanup` after the current test. The last one registered runs first. */
export function registerCleanup(cleanup: Cleanup) {
  cleanups.push(cleanup);
}

/** A cleanup that throws fails the test, and the others still run. */
export async function runCleanups() {
  const cleanup = cleanups.pop();
  if (!cleanup) return;
  try {
    await cleanup();
  } finally {
    await runCleanups();
  }
}

/** Stays pending until the test ends. A mutation that never settles would keep its timer, and Jest, running. */
export function holdUntilCleanup(): Promise<never> {
  return new Promise((_resolve, reject) => registerCleanup(() => reject(new Error('The test has ended'))));
}
