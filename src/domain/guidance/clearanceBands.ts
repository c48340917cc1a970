/** Terrain within these heights below the aircraft is amber and red. The warning clearance also triggers advisories. */
export const CAUTION_CLEARANCE_FT = 500;
export const WARNING_CLEARANCE_FT = 100;
