import { type Category, fold } from '@marketplace/contract';
import type { Db } from '../../platform/database';
import { invalidField } from '../../platform/errors';
import { excerpt } from './reader/grid';

const MOST_NAMED = 3;

export interface Categories {
  /** By name or id, or by any part of a path such as "Food > Drinks". */
  find(written: string): Category | undefined;
  /** The seller's chosen default, else Other. */
  fallback: Category;
  other: Category;
  /** For a new product: the one written, else the fallback. */
  place(written?: string): Category;
  /** Names the categories that `place` could not keep. */
  warnings(): string[];
}

const keyOf = (name: string): string =>
  fold(name)
    .replaceAll('&', 'and')
    .replace(/[\s\p{P}]/gu, '');

export function allCategories(db: Db): Promise<Category[]> {
  return db.selectFrom('categories').selectAll().orderBy('sort').execute();
}

export async function loadCategories(db: Db, defaultId?: string): Promise<Categories> {
  const all = await allCategories(db);
  const byKey = new Map<string, Category>();
  for (const category of all) byKey.set(keyOf(category.id), category);
  for (const category of all) byKey.set(keyOf(category.name), category);
  const other = all.find(({ id }) => id === 'other') ?? all.at(-1);
  const fallback = defaultId ? all.find(({ id }) => id === defaultId) : other;
  if (!other || !fallback) throw invalidField('categoryId', 'Choose a category from the list');
  const asked = new Map<string, Category | undefined>();
  function find(written: string): Category | undefined {
    if (!asked.has(written)) {
      const parts = [written, ...written.split(/[>,/]/).reverse()];
      asked.set(written, parts.map((part) => byKey.get(keyOf(part))).find(Boolean));
    }
    return asked.get(written);
  }
  const unknown = new Set<string>();
  return {
    fallback,
    other,
    find,
    place(written) {
      const found = written ? find(written) : undefined;
      if (written && !found) unknown.add(written);
      return found ?? fallback;
    },
    warnings: () => unknownWarnings([...unknown], fallback),
  };
}

function unknownWarnings(unknown: string[], fallback: Category): string[] {
  if (unknown.length === 0) return [];
  const named = unknown.slice(0, MOST_NAMED).map((name) => `"${excerpt(name)}"`);
  const more = unknown.length > MOST_NAMED ? ` and ${unknown.length - MOST_NAMED} more` : '';
  return [
    `The marketplace has no category ${named.join(', ')}${more}. Those products go to ${fallback.name}`,
  ];
}
