const AT_ONCE = 6;

/** Runs a few at a time. After a failure it starts no more, and throws once those under way have ended. */
export async function transferEach<T>(all: readonly T[], transfer: (each: T) => Promise<void>): Promise<void> {
  const waiting = [...all].reverse();
  const failures: unknown[] = [];
  async function work(): Promise<void> {
    for (let next = waiting.pop(); next !== undefined && !failures.length; next = waiting.pop()) {
      await transfer(next).catch((error: unknown) => failures.push(error));
    }
  }
  await Promise.all(Array.from({ length: AT_ONCE }, work));
  if (failures.length) throw failures[0];
}
