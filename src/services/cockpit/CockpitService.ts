export interface CockpitService {
  /** Keeps the screen awake and hides the system bars. Returns the function that restores both. */
  enterFlightMode(): () => void;
  /** A long pattern that can be felt through airframe vibration. */
  vibrateAlert(): void;
  /** A short pulse that confirms a tap. */
  vibrateConfirmation(): void;
}
