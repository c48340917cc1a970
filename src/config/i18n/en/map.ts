export const map = { map: 'Map' } as const;
