import type { GroupCategory } from '../tables';
import { foldedWords } from '../text';

/** A description that has been used before, and the category that it was last given. */
export interface Habit {
  description: string;
  categoryId: GroupCategory;
}

/** Shorter words, such as "in", "the" and "für", say nothing about a category. */
const TELLING_LENGTH = 4;

/** Suggests from a group's habits, which come most used first. */
export class Suggestions {
  private readonly habits: (Habit & { words: string[] })[];
  /** Null for a word that has been filed in several ways. */
  private readonly categoryByWord = new Map<string, GroupCategory | null>();
  private readonly categoryByKeyword: Map<string, GroupCategory>;

  /** `keywords` are words that point to each category, for what the group has not entered yet. */
  constructor(habits: readonly Habit[], keywords: Partial<Record<GroupCategory, string>>) {
    this.habits = habits.map((habit) => ({ ...habit, words: foldedWords(habit.description) }));

    const learned = this.categoryByWord;
    for (const { words, categoryId } of this.habits.filter((habit) => habit.categoryId !== 'general')) {
      for (const word of words.filter(({ length }) => length >= TELLING_LENGTH))
        learned.set(word, learned.has(word) && learned.get(word) !== categoryId ? null : categoryId);
    }
    this.categoryByKeyword = new Map(
      Object.entries(keywords).flatMap(([id, list]) =>
        foldedWords(list).map((word) => [word, id as GroupCategory]),
      ),
    );
  }

  /** The habits in which each typed word begins a word, or that hold a typed symbol, other than the very text. */
  descriptions(typed: string): Habit[] {
    const text = typed.trim();
    const beginnings = foldedWords(text);
    return this.habits.filter(
      ({ description, words }) =>
        description !== text &&
        (beginnings.length > 0 || description.includes(text)) &&
        beginnings.every((beginning) => words.some((word) => word.startsWith(beginning))),
    );
  }

  /** The category of the same description, or else of a keyword, or of a word that was only ever filed one way. */
  category(description: string): GroupCategory {
    const words = foldedWords(description);
    const text = words.join();
    const keyword = words.find((word) => this.categoryByKeyword.has(word)) ?? '';
    return (
      this.habits.find((habit) => habit.words.join() === text)?.categoryId ??
      this.categoryByWord.get(keyword) ??
      this.categoryByKeyword.get(keyword) ??
      words.map((word) => this.categoryByWord.get(word)).find(Boolean) ??
      'general'
    );
  }
}
