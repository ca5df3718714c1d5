export const shuttle = {
  title: 'Shuttle guide',
  suggested: 'Suggested speed number',
  number: '{{speed}}',
  alternative: ' (or {{speed}})',
  temperature: 'Temperature',
  degrees: '{{celsius}} °C',
  locate: 'Use my location',
  source: {
    reading: { title: 'Reading the local temperature', hint: 'You can use the slider meanwhile.' },
    found: {
      title: '{{celsius}} °C outdoors near you',
      hint: 'Outdoor air may differ from the hall’s. Adjust the slider to match.',
    },
    denied: {
      title: 'Temperature unavailable',
      hint: 'Use the slider, or allow location in your device’s settings.',
    },
    failed: {
      title: 'Temperature unavailable',
      hint: 'Set the hall’s temperature with the slider, or try again.',
    },
  },
  caveat: 'This is only a guide. A test hit and the event’s rules take priority.',
  makers: "Makers' ranges",
  makersNote:
    'These are the ranges published for shuttles sold in Japan. They differ from this guide’s table, so check the tube too.',
  table: 'This guide’s table',
  range: {
    from: '{{from}} °C and above',
    between: '{{from}}–{{to}} °C',
    below: 'Below {{limit}} °C',
  },
};
