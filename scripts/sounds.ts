// Writes assets/sounds from the tunes in src/platform/alerts/tones.ts. Run it after changing them.
import { writeFileSync } from 'node:fs';
import { SAMPLE_RATE, samplesOf } from '../src/platform/alerts/tones';

/** 16-bit mono PCM, which both phones accept for a notification too. */
function wavOf(samples: Float32Array): Buffer {
  const data = Buffer.from(Int16Array.from(samples, (sample) => Math.round(sample * 0x7fff)).buffer);
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // size of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // channels
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * 2, 28); // bytes per second
  header.writeUInt16LE(2, 32); // bytes per sample
  header.writeUInt16LE(16, 34); // bits per sample
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

writeFileSync('assets/sounds/tick.wav', wavOf(samplesOf('tick')));
writeFileSync('assets/sounds/end.wav', wavOf(samplesOf('end')));
writeFileSync('assets/sounds/silence.wav', wavOf(new Float32Array(SAMPLE_RATE / 2)));
