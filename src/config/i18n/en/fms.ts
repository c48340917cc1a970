export const fms = {} as const;
