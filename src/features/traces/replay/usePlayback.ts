import { useEffect, useState } from 'react';

import { useIsScreenFocused } from '../../../hooks/useIsScreenFocused';

export const PLAYBACK_RATES = [1, 10, 30, 120] as const;
export const PLAYBACK_TICK_MS = 200;
const DEFAULT_RATE = 30;

export interface Playback {
  readonly elapsedMs: number;
  readonly rate: number;
  readonly isPlaying: boolean;
  seekTo(elapsedMs: number): void;
  setRate(rate: number): void;
  /** At the end it starts again from the beginning. */
  togglePlayback(): void;
}

export function usePlayback(durationMs: number): Playback {
  const isFocused = useIsScreenFocused();
  const [elapsedMs, setElapsedMs] = useState(0);
  const [rate, setRate] = useState(DEFAULT_RATE);
  const [isStarted, setIsStarted] = useState(false);
  const isPlaying = isStarted && isFocused && elapsedMs < durationMs;

  useEffect(() => {
    if (!isPlaying) return undefined;
    const timer = setInterval(
      () => setElapsedMs((currentMs) => Math.min(durationMs, currentMs + rate * PLAYBACK_TICK_MS)),
      PLAYBACK_TICK_MS,
    );
    return () => clearInterval(timer);
  }, [durationMs, isPlaying, rate]);

  return {
    elapsedMs,
    rate,
    isPlaying,
    seekTo: setElapsedMs,
    setRate,
    togglePlayback() {
      if (elapsedMs >= durationMs) setElapsedMs(0);
      setIsStarted(!isPlaying);
    },
  };
}
