import { markRead } from '../../frontend/src/features/comments/markRead';
import { postComment } from '../../frontend/src/features/comments/writes';
import type { SampleGroups } from './groups';

const REMARKS: [expense: string, writer: 'mara' | 'jonas' | 'priya', text: string][] = [
  ['Ryokan with hot spring', 'jonas', 'Was breakfast part of this, or did we pay for it at the desk?'],
  ['Ryokan with hot spring', 'priya', 'Dinner and breakfast were both in it. Only the bath tax was extra.'],
  ['Ryokan with hot spring', 'mara', 'Worth every yen ♨️'],
  ['New kettle', 'mara', '@Jonas do you still have the receipt? It has two years of warranty.'],
  ['New kettle', 'jonas', 'In the kitchen drawer. The manual is at https://example.com/kettle'],
  ['Pizza night', 'jonas', 'Is the tip in this? I gave the driver two euros.'],
  ['Pizza night', 'priya', 'It is not. @Mara shall I add it, or do we call it even?'],
];

export async function addComments(sample: SampleGroups): Promise<void> {
  for (const [description, name, text] of REMARKS) {
    const expense = sample.expenses.find((candidate) => candidate.description === description);
    if (!expense) throw new Error(`The sample has no expense called ${description}`);
    const writer = sample[name];
    await writer.sync();
    await markRead(writer.store);
    await postComment(writer.store, expense, text);
    await writer.sync();
  }
}
