const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SEED_COUNT ?? 10);

export const seeds = Array.from({ length: SEED_COUNT }, (_value, index) => FIRST_SEED + index);
