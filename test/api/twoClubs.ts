/** A club with one person in each role, and an outsider who owns another club. */
export async function twoClubs(server, namePrefix = '') {
  const [owner, admin, member, outsider] = await Promise.all(
    ['Owner', 'Admin', 'Member', 'Outsider'].map((role) =>
      server.addUser({ displayName: namePrefix + role }),
    ),
  );
  const group = await server.addGroup(owner, {
    name: `${namePrefix}Sakura Club`,
    admins: [admin],
    members: [member],
  });
  const otherGroup = await server.addGroup(outsider, { name: 'Other Club' });
  return { server, owner, admin, member, outsider, group, otherGroup };
}

/** The least privileged person who may call an endpoint. Its example is made for them. */
export function rightfulCaller(world, { access }) {
  return access === 'public' ? undefined : (world[access] ?? world.member);
}
