import { useEffect, useState } from 'react';

/** Longer than the gap in a double tap, and shorter than anyone takes to look at a memory. */
const SETTLING_MS = 450;

/** False for a moment after each new card is drawn, so that a second tap meets nothing. */
export function useReadiness(turn: number | undefined, afterMs = SETTLING_MS): boolean {
  const [readyTurn, setReadyTurn] = useState<number | undefined | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setReadyTurn(turn), afterMs);
    return () => clearTimeout(timer);
  }, [turn, afterMs]);
  return readyTurn === turn;
}
