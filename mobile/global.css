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
