/** Low-level airways end below 18,000 ft. */
export const CEILING_RANGE_FT = { min: 2000, max: 17_000 } as const;

/** The longest IFR leg off the airways. States publish limits of their own, which the data does not contain. */
export const MAX_DIRECT_LEG_NM = 50;

export const MIN_SECTOR_NM = 1;
export const MAX_SECTOR_NM = 3000;
