// PostgreSQL can store neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

export const isStorable = (value: string): boolean => !UNSTORABLE.test(value);
