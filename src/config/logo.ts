/** The H under a rotor line, as strokes in a square of `LOGO_SIZE`. */
export const LOGO_PATH = 'M4 9H44M24 9V15M14 19V41M34 19V41M14 30H34';
export const LOGO_SIZE = 48;
export const LOGO_STROKE_WIDTH = 4.5;
export const SPLASH_LOGO_WIDTH = 120;
