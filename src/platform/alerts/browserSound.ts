import { doNothing } from 'remeda';
import type { Signal } from '../types';
import { SAMPLE_RATE, samplesOf } from './tones';

let context: AudioContext | undefined;

/** A browser lets sound begin only after a tap, so this is called when a timer starts. */
export function prepareSound(): void {
  if (navigator.userActivation?.hasBeenActive === false) return;
  context ??= new AudioContext();
  context.resume().catch(doNothing());
}

export function playSound(signal: Signal): void {
  prepareSound();
  if (!context) return;
  const samples = samplesOf(signal);
  const buffer = context.createBuffer(1, samples.length, SAMPLE_RATE);
  buffer.copyToChannel(samples, 0);
  const source = new AudioBufferSourceNode(context, { buffer });
  source.connect(context.destination);
  source.start();
}
