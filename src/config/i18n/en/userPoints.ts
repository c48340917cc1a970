export const userPoints = {} as const;
