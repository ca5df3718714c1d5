export const privacy = {
  title: 'Account and data',
  export: {
    title: 'A copy of your data',
    hint: 'Your profile, answers, messages, records and everything else that the server holds about you, in one JSON file.',
    action: 'Export my data',
  },
  deletion: {
    title: 'Deleting your account',
    erased:
      'Your profile, records, answers, friends and videos are erased, and you leave every group.',
    kept: 'Your chat messages stay in their groups, without your name.',
    outcomes: {
      needs_admin: 'You are its only admin. Hand it over before you delete your account.',
      passed_on: '{{name}} becomes its owner.',
      deleted: 'You are its only member, so it is deleted too.',
    },
    handOver: 'Choose who takes over',
    action: 'Delete my account',
    confirmTitle: 'Delete your account?',
    confirmMessage:
      'Your data is erased at once, and you are signed out on every device. This cannot be undone.',
    confirm: 'Delete for good',
    done: 'Your account has been deleted',
  },
};

export const privacyErrorTexts = {
  only_admin: 'You are the only admin of a group. Hand it over first.',
};
