export const costs = {
  title: 'Costs',
  add: 'Add a cost',
  edit: 'Edit cost',
  amount: 'Amount',
  category: 'Category',
  categories: { shuttle: 'Shuttle', string: 'String', equipment: 'Equipment', other: 'Other' },
  memo: 'Memo',
  thisMonth: 'This month',
  allTime: 'All time',
  sixMonths: 'Six months',
  byCategory: 'By category',
  empty: 'No costs yet',
  emptyMonth: 'No costs in this month',
  emptyHint: 'Add what you spend on shuttles, strings and equipment.',
  ofRestring:
    'This is the cost of a restring of {{racket}}, and changes apply to both. If you delete it, the restring stays.',
};
