import { describe, expect, it } from 'vitest';
import { tokenIn } from '../api/invites';
import { field } from '../tables';
import { freeName, isNameTaken, ownerOf, splitNames, type Member } from '.';

describe('names', () => {
  it('are compared without case, outer spaces or the way an accent is encoded', () => {
    expect(isNameTaken(' zoe\u0308', ['Zoë'])).toBe(true);
    expect(isNameTaken('Zoe', ['Zoë'])).toBe(false);
  });

  it('get the next free number', () => {
    expect(freeName('Ben', ['Ana'])).toBe('Ben');
    expect(freeName('Ben', ['ben', 'Ben 2'])).toBe('Ben 3');
  });

  it('stay valid when the number needs their end', () => {
    const name = `a${'🙂'.repeat(34)}`;
    expect(field.name.parse(freeName(name, [name]))).toBe(`a${'🙂'.repeat(33)} 2`);
  });

  it('can be typed several at once', () => {
    expect(splitNames('Ben, Chi Nguyễn;Dev\n, ')).toEqual(['Ben', 'Chi Nguyễn', 'Dev']);
  });
});

it('puts the creator in charge, and after them whoever joined first, whatever their position', () => {
  const members = [
    { userId: null, position: 0, createdAt: 1 },
    { userId: 'late', position: 1, joinedAt: 30 },
    { userId: 'early', position: 2, joinedAt: 20 },
  ] as Member[];
  expect(ownerOf({ createdBy: 'late' }, members)).toBe('late');
  expect(ownerOf({ createdBy: 'gone' }, members)).toBe('early');
});

it('finds an invite in a pasted message', () => {
  expect(tokenIn('Join “Lisbon”: https://fairpenny.example/join/a-B_9?from=chat. See you!')).toBe('a-B_9');
  expect(tokenIn('https://fairpenny.example/groups/new')).toBeUndefined();
});
