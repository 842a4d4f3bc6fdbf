:root {
    --page: #eef1f6;
    --card: #fff;
    --border: #d9dee8;
    --text: #161c2d;
    --secondary: #566078;
    --accent: #1d5fd6;
    --accent-tint: #ebf2ff;
    accent-color: var(--accent);
}
* {
    box-sizing: border-box;
    margin: 0;
}
body {
    padding: 20px;
    background: var(--page);
    color: var(--text);
    font:
        15px/1.4 system-ui,
        sans-serif;
}
main {
    display: grid;
    gap: 16px;
    max-width: 1240px;
    margin: auto;
}
h1 {
    font-size: 24px;
    line-height: 1.2;
}
h2,
legend {
    padding: 0 0 8px;
    color: var(--secondary);
    font-size: 13px;
    font-weight: 600;
}
small {
    color: var(--secondary);
}
a {
    color: var(--accent);
}
button,
select,
input:not([type='radio']) {
    min-height: 32px;
    padding: 0 10px;
    border: 1px solid var(--border);
    border-radius: 8px;
    background: var(--card);
    color: inherit;
    font: inherit;
}
button {
    font-weight: 600;
    cursor: pointer;
}
button:active {
    filter: brightness(0.92);
}
button.primary {
    border-color: var(--accent);
    background: var(--accent);
    color: var(--card);
}
.card {
    padding: 20px;
    border: 1px solid var(--border);
    border-radius: 18px;
    background: var(--card);
}
.notice {
    padding: 12px 20px;
    border-radius: 14px;
    background: #fff1c9;
    color: #5c4400;
    font-size: 14px;
}
.notice:empty {
    display: none;
}
.notice strong {
    display: block;
}

/* Consent page */
.consent {
    max-width: 440px;
    margin-top: 4vh;
}
.consent fieldset {
    min-width: 0;
    margin: 20px 0;
    padding: 0;
    border: 0;
}
.options {
    display: grid;
    gap: 8px;
    max-height: 270px;
    overflow-y: auto;
}
.option {
    display: flex;
    align-items: center;
    gap: 12px;
    padding: 15px 14px;
    border: 1px solid var(--border);
    border-radius: 12px;
    cursor: pointer;
}
.option:has(:checked) {
    border-color: var(--accent);
    background: var(--accent-tint);
}
.option input {
    width: 18px;
    height: 18px;
}
.option strong {
    flex: 1;
}
.scopes {
    padding: 0;
    line-height: 1.9;
    list-style: none;
}
.scopes li::before {
    margin-right: 10px;
    color: var(--accent);
    content: '✓' / '';
}
.actions {
    display: grid;
    gap: 8px;
    margin-top: 20px;
}
.actions button {
    min-height: 48px;
    border-radius: 12px;
}

/* Control page */
.toolbar {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 12px 20px;
}
.toolbar h1 {
    flex: 1 0 auto;
}
.columns {
    columns: 340px;
    column-gap: 16px;
}
.columns .card {
    margin-bottom: 16px;
    break-inside: avoid;
}
.columns img {
    width: 49%;
    aspect-ratio: 3 / 2;
    border-radius: 10px;
    object-fit: cover;
}
.row {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
    padding: 3px 0;
    overflow-wrap: anywhere;
}
.row > :is(input, select) {
    flex: none;
    width: 132px;
}
.item {
    padding: 8px 0;
    border-top: 1px solid var(--border);
}
.item pre {
    padding-top: 8px;
    white-space: pre-wrap;
    overflow-wrap: anywhere;
}
.item summary {
    cursor: pointer;
}
#mail:empty::before {
    color: var(--secondary);
    content: 'No mail yet. Ask for a sign-in code in the app.';
}
