export const calendar = {
  legend: { attending: 'Attending', group: 'Group event', personal: 'Personal' },
  personalEvent: 'Personal event',
  emptyDay: 'Nothing on this day',
  emptyDayHint: 'Add an event with the + above.',
  laterInMonth: 'Later in the month',
  download: 'Add to calendar (.ics)',
  permissionDenied:
    'Calendar access is off, so events you attend are not added to this phone’s calendar.',
};
