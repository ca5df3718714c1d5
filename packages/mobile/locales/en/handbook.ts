export const handbook = {
  title: 'Handbook',
  search: 'Search the rules and calls',
  nothingFound: 'No article matches',
  searchHint: 'Try one short word, such as “net” or “serve”.',
  firstReads: 'Umpiring for the first time?',
  readNext: 'Read next',
  basis:
    'A plain guide to the Laws of Badminton as of January 2027. An event’s own rules take priority.',
  categories: {
    scoring: 'Scoring and match flow',
    service: 'Service',
    faults: 'Faults',
    lets: 'Lets',
    court: 'Court and lines',
    calls: 'Umpire calls',
    roles: 'Umpire roles',
  },
  zoneKey: 'The lighter area is in.',
  linesDiagram: 'A court with its six lines numbered',
  serviceOrder: {
    start: '{{server}} serves first, from the {{court}}.',
    held: '{{first}} and {{second}} score and trade courts. {{server}} serves again, from the {{court}}.',
    regained: '{{first}} and {{second}} score. Nobody moves. {{server}} serves from the {{court}}.',
    right: 'right',
    left: 'left',
  },
};
