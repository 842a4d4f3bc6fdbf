/* The colors are COLORS.page, COLORS.borderStrong and COLORS.textAccent in constants/tokens.js. */
html {
    background: #09091a;
    color-scheme: dark;
    scrollbar-color: rgb(255 255 255 / 20%) transparent;
    -webkit-font-smoothing: antialiased;
}

* {
    scrollbar-width: thin;
}

::selection {
    background: rgb(201 168 240 / 35%);
}

svg {
    flex-shrink: 0;
}

:focus-visible {
    outline: 2px solid #c9a8f0;
    outline-offset: 2px;
}

/* A field shows focus on its border, and an overlay layer takes focus only to start the tab order. */
input:focus-visible,
[tabindex='-1']:focus-visible {
    outline: none;
}

/* Hides the browser's autofill rectangle inside a capsule field. */
input:autofill {
    background-clip: text;
}
