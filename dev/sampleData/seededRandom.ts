/** A repeatable source of choices (the Park–Miller generator). `seed` is a positive integer. */
export function createSeededRandom(seed: number) {
  let state = seed;

  /** From 0 up to, and not including, `limit`. */
  function pickInteger(limit: number): number {
    state = (state * 48_271) % 2_147_483_647;
    return state % limit;
  }

  return {
    pickInteger,
    pickItem: <Item>(items: readonly Item[]) => items[pickInteger(items.length)] as Item,
  };
}

export type SeededRandom = ReturnType<typeof createSeededRandom>;
