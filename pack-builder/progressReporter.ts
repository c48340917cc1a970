/** `fraction`, from 0 to 1, is given for a step whose length is known. */
export type ProgressReporter = (step: string, fraction?: number) => void;

const PERCENT_INTERVAL = 20;

/** Prints whole lines to stderr, so that the output of parallel builds and of CI stays readable. */
export function createConsoleProgressReporter(label: string): ProgressReporter {
  let previousLine = '';
  return (step, fraction) => {
    const percent = Math.floor(((fraction ?? 0) * 100) / PERCENT_INTERVAL) * PERCENT_INTERVAL;
    const line = `[packs] ${label}: ${step}${percent > 0 ? ` ${percent}%` : ''}`;
    if (line !== previousLine) console.error(line);
    previousLine = line;
  };
}
