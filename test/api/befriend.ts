export async function befriend(asker, answerer) {
  const { token } = await answerer.api.getFriendLink();
  await asker.api.requestFriendByLink({ params: { token } });
  await answerer.api.acceptFriend({ params: { personId: asker.id } });
}
