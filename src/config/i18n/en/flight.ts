export const flight = {} as const;
