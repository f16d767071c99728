import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { Platform, Vibration } from 'react-native';
import { doNothing } from 'remeda';
import end from '../../../assets/sounds/end.wav';
import tick from '../../../assets/sounds/tick.wav';
import { haptics } from '../haptics';
import type { Alerts, Signal } from '../types';
import { VIBRATION } from './tones';

async function loadPlayers(): Promise<Record<Signal, AudioPlayer>> {
  // The user's music plays on. The app's own switch decides on sound, as a timer's would.
  await setAudioModeAsync({ interruptionMode: 'mixWithOthers', playsInSilentMode: true });
  return { tick: createAudioPlayer(tick), end: createAudioPlayer(end) };
}

export function createPhoneSignals(): Alerts['signal'] {
  let players: Record<Signal, AudioPlayer> | undefined;

  async function play(signal: Signal): Promise<void> {
    const player = (players ??= await loadPlayers())[signal];
    await player.seekTo(0);
    player.play();
  }

  return (signal, { sound }) => {
    // iOS has one length of vibration, too long for a tick.
    if (signal === 'tick' && Platform.OS === 'ios') haptics.lift();
    else Vibration.vibrate(VIBRATION[signal]);
    // If a call has the speaker, the vibration and the screen still tell the user.
    if (sound) play(signal).catch(doNothing());
  };
}
