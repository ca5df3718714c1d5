export const groupErrorTexts = {
  owner_must_hand_over: 'The owner has to hand the group over to another member first.',
  group_full: 'This group is full.',
  too_many_groups: 'One person can be in up to 100 groups. Leave one first.',
};
