export const notificationsFake = (world) => {
  Object.assign(world, {
    inbox: [],
    pushMessages: [],
    notificationSettings: { mutedKinds: [], mail: true },
  });
  return {
    listNotifications: () => world.inbox,
    markNotificationsRead: ({ body }) => {
      for (const item of world.inbox) item.read ||= body.ids.includes(item.id);
    },
    getNotificationSettings: () => world.notificationSettings,
    saveNotificationSettings: ({ body }) => void (world.notificationSettings = body),
    registerForPush: () => {},
    listPushMessages: () => world.pushMessages,
    confirmPushMessages: ({ body }) => {
      world.pushMessages = world.pushMessages.filter(({ id }) => !body.ids.includes(id));
    },
  };
};
