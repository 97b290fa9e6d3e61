export interface Random {
  /** Uniform in [`min`, `max`). */
  drawUniform(min?: number, max?: number): number;
  /** Bell-shaped, with mean 0 and standard deviation 1. */
  drawNormal(): number;
}

/** Returns a seeded generator: a Weyl sequence passed through an integer hash. */
export function createRandom(seed: number): Random {
  let state = Math.imul(seed, 0x2c1b3c6d);

  function drawUniform(min = 0, max = 1): number {
    state = (state + 0x9e3779b9) | 0;
    let hash = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
    return min + ((max - min) * ((hash ^ (hash >>> 16)) >>> 0)) / 2 ** 32;
  }

  return { drawUniform, drawNormal: () => (drawUniform() + drawUniform() + drawUniform()) * 2 - 3 };
}
