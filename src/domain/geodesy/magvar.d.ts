declare module 'magvar' {
  export function calculateMagVarForDecimalYear(decimalYear: number, latitude: number, longitude: number): number;
}
