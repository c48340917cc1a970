export const aircraft = {} as const;
