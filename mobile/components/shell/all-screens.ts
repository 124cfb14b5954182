import type { ComponentType } from 'react';

// Rooted above app/, which is how metro.config.js tells this list from the router's own.
const files = require.context('../..', true, /^\.\/app\/.+\.tsx$/);

/** `file` is as the router names it: "./shop/checkout.tsx". */
export function screenIn(file: string): ComponentType {
  return files<{ default: ComponentType }>(file.replace('./', './app/')).default;
}
