@font-face {
  font-family: 'Plus Jakarta Sans';
  src: url('/static/PlusJakartaSans-Regular.ttf');
}
@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 700;
  src: url('/static/PlusJakartaSans-Bold.ttf');
}
:root {
  --primary: #1f68be;
  --primary-tint: #eaf2fc;
  --muted: #5f5f68;
  --hairline: #e4e4e7;
  --inset: #f1f1f3;
}
* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: linear-gradient(160deg, #e8f1fc, #fff3e6) fixed;
  color: #18181b;
  font:
    14px/1.45 'Plus Jakarta Sans',
    sans-serif;
}
h1,
h3,
p {
  margin: 0;
}
header {
  position: sticky;
  top: 0;
  display: flex;
  flex-wrap: wrap;
  gap: 8px 20px;
  align-items: center;
  padding: 14px 24px;
  background: var(--primary);
  color: #fff;
  h1 {
    flex: 1 0 auto;
    font-size: 20px;
  }
  span {
    font-weight: 400;
  }
}
main {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 0 24px;
  max-width: 1500px;
  margin: auto;
  padding: 0 24px 48px;
  @media (width >= 860px) {
    grid-template-columns: 440px minmax(0, 1fr);
  }
}
h2 {
  margin: 22px 0 8px;
  color: #a35200;
  font-size: 17px;
}
h3 {
  padding-top: 10px;
  border-top: 1px solid var(--hairline);
  font-size: 14px;
}
button {
  min-height: 34px;
  padding: 0 12px;
  border: 0;
  border-radius: 8px;
  background: var(--primary-tint);
  color: var(--primary);
  font:
    700 13px 'Plus Jakarta Sans',
    sans-serif;
  white-space: nowrap;
  cursor: pointer;
  &:hover {
    filter: brightness(0.95);
  }
  &:active {
    opacity: 0.7;
  }
  &.primary {
    background: var(--primary);
    color: #fff;
  }
  &.copy {
    min-height: 24px;
    padding: 0;
    background: none;
    color: inherit;
    font-size: 15px;
    cursor: copy;
  }
  &.qr {
    width: 76px;
    padding: 0;
    background: none;
    cursor: zoom-in;
  }
  &.add {
    min-height: 72px;
    border: 2px dashed #9dbfe8;
    border-radius: 14px;
    background: none;
  }
}
img {
  display: block;
  width: 100%;
}
input {
  width: 100%;
  height: 34px;
  padding: 0 10px;
  border: 1px solid #94949e;
  border-radius: 8px;
  font: inherit;
  &[type='number'] {
    width: 92px;
  }
}
pre {
  margin: 8px 0 0;
  font: inherit;
  white-space: pre-wrap;
}
summary {
  display: grid;
  cursor: pointer;
  overflow-wrap: anywhere;
}
[popover] {
  width: min(80vmin, 420px);
  border: 0;
  border-radius: 14px;
  &::backdrop {
    background: #0008;
  }
}
.panel,
.stack {
  display: flex;
  flex-direction: column;
  gap: 10px;
}
.panel {
  padding: 16px;
  border-radius: 14px;
  background: #fff;
  &.selected {
    outline: 3px solid #ff8a00;
  }
}
.cards,
.logins {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(280px, 1fr));
  gap: 12px;
}
.card-actions {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin-top: auto;
  button {
    flex: 1 1 30%;
    padding: 0;
  }
  button:nth-last-child(n + 4) {
    flex-basis: 45%;
  }
  button:nth-last-child(4):first-child {
    flex-basis: 100%;
  }
}
.inbox {
  max-height: 250px;
  overflow-y: auto;
}
.row {
  display: flex;
  flex-wrap: wrap;
  gap: 6px 8px;
  align-items: center;
  > :first-child {
    flex: 1;
  }
}
.message + .message {
  padding-top: 10px;
  border-top: 1px solid var(--hairline);
}
.wrap {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.muted {
  color: var(--muted);
  font-size: 13px;
}
.facts::first-letter,
.pill::first-letter {
  text-transform: uppercase;
}
.balance {
  font-size: 24px;
  font-weight: 700;
}
.segments {
  display: flex;
  padding: 2px;
  border-radius: 10px;
  background: var(--inset);
  button {
    min-height: 30px;
    padding: 0 9px;
    background: none;
    color: var(--muted);
    font-size: 12px;
  }
  [aria-pressed='true'] {
    background: var(--primary);
    color: #fff;
  }
  /* The first option is the normal state, so any other stands out. */
  button + [aria-pressed='true'] {
    background: #ba3e0c;
  }
}
.pill {
  padding: 2px 9px;
  border-radius: 99px;
  background: var(--inset);
  color: #3f3f46;
  font-size: 12px;
  font-weight: 700;
  &.active,
  &.captured {
    background: #e3f6e9;
    color: #107837;
  }
  &.blocked,
  &.declined {
    background: #fdecec;
    color: #b91c1c;
  }
  &.expired,
  &.waiting {
    background: #fff1dc;
    color: #9d5604;
  }
}
#status:not(:empty) {
  position: fixed;
  right: 24px;
  bottom: 24px;
  padding: 10px 16px;
  border-radius: 10px;
  background: #18181b;
  color: #fff;
}
