import type { Signal } from '../types';

export const SAMPLE_RATE = 22_050;

interface Note {
  hertz: number;
  startSec: number;
  lengthSec: number;
}

/** High enough to be heard over a gym's music. The end rises, so that it is never taken for a tick. */
const TUNES: Record<Signal, Note[]> = {
  tick: [{ hertz: 880, startSec: 0, lengthSec: 0.12 }],
  end: [
    { hertz: 880, startSec: 0, lengthSec: 0.16 },
    { hertz: 1109, startSec: 0.16, lengthSec: 0.16 },
    { hertz: 1319, startSec: 0.32, lengthSec: 0.55 },
  ],
};

const ATTACK_SEC = 0.005;
const LOUDNESS = 0.8;

/** Milliseconds of pause and of vibration, in turn. */
export const VIBRATION: Record<Signal, number[]> = { tick: [0, 40], end: [0, 400, 200, 400] };

/** The signal's sound, from -1 to 1. Browsers play this, and `scripts/sounds.ts` writes it to the phones' files. */
export function samplesOf(signal: Signal): Float32Array<ArrayBuffer> {
  const notes = TUNES[signal];
  const totalSec = Math.max(...notes.map((note) => note.startSec + note.lengthSec));
  return Float32Array.from({ length: Math.ceil(totalSec * SAMPLE_RATE) }, (_, index) =>
    notes.reduce((sum, note) => sum + noteAt(note, index / SAMPLE_RATE - note.startSec), 0),
  );
}

function noteAt({ hertz, lengthSec }: Note, sec: number): number {
  if (sec < 0 || sec >= lengthSec) return 0;
  // Fading in and out keeps the speaker from clicking.
  const envelope = Math.min(sec / ATTACK_SEC, 1 - sec / lengthSec);
  return LOUDNESS * envelope * Math.sin(2 * Math.PI * hertz * sec);
}
