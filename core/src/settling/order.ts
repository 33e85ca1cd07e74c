import { compareText } from '../collections';
import type { Recorded, Transfer } from './types';

// Every order breaks its ties by id, so that all devices agree whatever order their rows come in.

export const byMember = (a: { memberId: string }, b: { memberId: string }): number =>
  compareText(a.memberId, b.memberId);

export const byCreation = (a: Recorded, b: Recorded): number =>
  a.createdAt - b.createdAt || compareText(a.id, b.id);

/** Not by amount, so that a line keeps its place when part of it is paid. */
export const byParties = (a: Transfer, b: Transfer): number =>
  compareText(a.fromMemberId, b.fromMemberId) || compareText(a.toMemberId, b.toMemberId);
