@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  * {
    box-sizing: border-box;
    border: 0 solid;
  }

  html {
    font-family: Inter, system-ui, sans-serif;
    line-height: 1.5;
  }

  button {
    padding: 0;
    font: inherit;
    color: inherit;
    background: none;
    touch-action: manipulation;
  }

  button:enabled {
    cursor: pointer;
  }
}

/* For the kit's .web twins. */
@layer components {
  /* A browser makes a layer of each positioned box, so an absolute one's parent says `relative`. */
  .view {
    display: flex;
    flex-direction: column;
    flex-shrink: 0;
    align-content: flex-start;
    align-items: stretch;
    min-width: 0;
    min-height: 0;
  }

  .scene {
    position: absolute;
    inset: 0;
    background: theme('colors.surface');
    contain: strict;
  }

  .scene[aria-hidden='true'] {
    visibility: hidden;
    content-visibility: hidden;
  }

  .scroller {
    flex: 1 1 auto;
    overflow: hidden auto;
    overflow-anchor: none;
    transform: translateZ(0);
  }

  /* A change in one row then repaints only that row. */
  .list-row {
    contain: layout;
  }

  .letters {
    text-align: start;
    white-space: pre-wrap;
    overflow-wrap: break-word;
  }

  .letters .letters {
    display: inline;
  }

  .one-line {
    max-width: 100%;
    overflow: clip;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  .glyph {
    flex-shrink: 0;
    width: 1em;
    height: 1em;
    font-family: Ionicons;
    line-height: 1;
    text-align: center;
    user-select: none;
  }
}

@layer utilities {
  /* For the rows of a long page. The margin lets a control reach past the row's edge. */
  .drawn-when-near {
    content-visibility: auto;
    contain-intrinsic-block-size: auto 7rem;
    overflow-clip-margin: 1rem;
  }

  /* Dims a pressed disc, whose text colour is its fill. Opacity would rebuild the page's layers. */
  .pales:active {
    opacity: 1 !important;
  }

  .pales:active:enabled > * {
    background-color: color-mix(in srgb, currentColor 60%, white);
    -webkit-text-fill-color: color-mix(in srgb, currentColor 60%, white);
  }
}

/* Nothing scrolls these, and a browser does less for a box that cannot scroll. */
.view.overflow-hidden,
.letters[class*='line-clamp'] {
  overflow: clip;
}

/* On a wide window the app keeps a phone's proportions. */
body {
  background: theme('colors.field');
}

#root {
  max-width: 36rem;
  margin-inline: auto;
}

/* The browser's own placeholder grey is too faint to read. */
input::placeholder,
textarea::placeholder {
  color: theme('colors.ink-soft');
}
