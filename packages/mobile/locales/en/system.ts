export const system = {
  draftRestored: 'Your unsaved changes were restored.',
  needsNetwork: {
    title: 'This needs a connection',
    message: 'It will load as soon as you are back online.',
  },
  noSuchPage: {
    title: 'There is no such page',
    message: 'The link may be mistyped or out of date.',
    action: 'Go to Home',
  },
  failure: {
    unreachable: 'The server could not be reached. Check your connection and try again.',
    timeout: 'The server took too long to answer. Try again.',
    storageFull: 'Not saved: this device is out of space. Free some and try again.',
    unknown: 'That did not work. Try again.',
  },
  validation: {
    required: 'Fill this in.',
    invalid: 'Check this value.',
    email: 'Enter an address like name@example.com.',
    number: 'Enter a number.',
    wholeNumber: 'Enter a whole number.',
    tooLong: 'Use at most {{limit}} characters.',
    tooBig: 'At most {{limit}}.',
    tooSmall: 'At least {{limit}}.',
  },
  unsent: {
    title: 'Unsent changes',
    none: 'Everything is sent',
    noneHint: 'Changes that you make offline wait here until there is a connection.',
    waiting: 'Waiting',
    waitingHint: 'Saved on this device. It is sent when there is a connection.',
    refused: 'Not accepted',
    refusedCount_one: '{{count}} change needs your attention.',
    refusedCount_other: '{{count}} changes need your attention.',
    review: 'Review',
    fix: 'Fix',
    discardQuestion: 'Discard this change?',
  },
};

export const systemErrorTexts = {
  invalid_input: 'Something entered is not valid. Check it and try again.',
  malformed_request: 'The server could not read that. Update the app and try again.',
  unauthorized: 'Please sign in again.',
  forbidden: 'You do not have permission. Ask an admin of the group.',
  not_found: 'This was deleted, or you no longer have access to it.',
  too_large: 'That is too much to send at once. Make it smaller.',
  rate_limited: 'Too many tries. Wait a while and try again.',
  internal: 'The server had a problem. Try again in a moment.',
  storage_full: 'The server has no room for this video. Try a shorter one, or try again later.',
  unavailable: 'The server is not available. Try again in a moment.',
};
