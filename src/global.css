@tailwind base;
@tailwind components;
@tailwind utilities;

body {
  background-color: rgb(var(--background));
  scrollbar-color: rgb(var(--muted-foreground) / 0.4) transparent;
  /* Hinted glyph positions close the font's narrow spaces: "1 Aug" reads as "1Aug". */
  text-rendering: geometricPrecision;
  word-spacing: 0.5px;
  -webkit-font-smoothing: antialiased;
}

/*
 * The router marks a covered screen as inert. The browser then skips it, but keeps its layout.
 * The screen below a QuickCloseScreen stays drawn, because it is shown while still inert.
 */
[inert]:not(:has(+ * #quick-close)) {
  content-visibility: hidden;
}

body :focus-visible {
  outline: 2px solid rgb(var(--primary));
  outline-offset: 2px;
}

/* The border of the surrounding field shows the focus of a text input. */
body input:focus-visible,
body textarea:focus-visible {
  outline: none;
}

/* The browser's autofill colour would cover only part of the field. */
input:autofill {
  background-clip: text;
  -webkit-text-fill-color: rgb(var(--foreground));
}
