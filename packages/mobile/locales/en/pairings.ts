export const pairingErrorTexts = {
  conflict: 'The event or its pairings changed in the meantime. Open the pairings to compare.',
  too_many_pairings: 'You can keep 5,000 sets of pairings at most. Delete some first.',
};
