export const ifr = {} as const;
