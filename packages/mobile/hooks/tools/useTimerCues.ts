import type { TimerCue } from '@hanekumi/shared';
import { setAudioModeAsync, useAudioPlayer } from 'expo-audio';
import { impactAsync, notificationAsync } from 'expo-haptics';
import { useEffect, useEffectEvent } from 'react';
import finish from '../../assets/sounds/finish.wav';
import rest from '../../assets/sounds/rest.wav';
import tick from '../../assets/sounds/tick.wav';
import work from '../../assets/sounds/work.wav';

// Otherwise iOS closes the audio session after each beep, and the next one starts late.
const SOUND_EFFECT = { keepAudioSessionActive: true };

/** Sounds and vibrates `cue` once for each `second`. */
export function useTimerCues(cue: TimerCue | null, second: number, beeps: boolean): void {
  const players = {
    tick: useAudioPlayer(tick, SOUND_EFFECT),
    work: useAudioPlayer(work, SOUND_EFFECT),
    rest: useAudioPlayer(rest, SOUND_EFFECT),
    finish: useAudioPlayer(finish, SOUND_EFFECT),
  };

  useEffect(() => {
    void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  }, []);

  const play = useEffectEvent(async (due: TimerCue) => {
    void (due === 'tick' ? impactAsync() : notificationAsync());
    if (!beeps) return;
    await players[due].seekTo(0);
    players[due].play();
  });
  useEffect(() => {
    if (cue) void play(cue);
  }, [cue, second]);
}
