import { expenseDraft } from '../../dev/drafts';
import { postComment } from '../../frontend/src/features/comments/writes';

export async function syncInTurn(...devices) {
  for (const device of devices) await device.sync();
}

/** Ana and Ben share a dinner. Chi is in the group but not on the expense. */
export async function dinnerForTwo(server, bensHardware?) {
  const [ana, ben, chi] = await Promise.all([
    server.signUp('Ana'),
    server.signUp('Ben', bensHardware),
    server.signUp('Chi Nguyễn'),
  ]);
  const group = await server.groupOf([ana, ben, chi]);
  const shares = group.memberIds.slice(0, 2).map((memberId) => ({ memberId, value: '1' }));
  const expense = await ana.store.edit((edit) =>
    edit.save('expenses', expenseDraft(group, 3000, { shares })),
  );
  await syncInTurn(ana, ben, chi);

  async function say(device, text) {
    const comment = await postComment(device.store, expense, text);
    await device.sync();
    return comment;
  }
  return { ana, ben, chi, group, expense, say, path: `/groups/${group.id}/expenses/${expense.id}` };
}
