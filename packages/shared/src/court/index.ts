export * from './board';
export * from './courtSize';
export * from './playback';
