@tailwind base;
@tailwind components;
@tailwind utilities;

/* On a wide window the app keeps a phone's proportions. */
body {
  background: theme('colors.field');
}

#root {
  max-width: 36rem;
  margin-inline: auto;
}

/* Tailwind's own placeholder grey is too faint to read. */
input::placeholder,
textarea::placeholder {
  color: theme('colors.ink-soft');
}

/* The tab navigator only stacks the other tabs behind, where each frame would still paint them. */
[style*='z-index: -1'] > [aria-hidden='true'] {
  visibility: hidden;
}
