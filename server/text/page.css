/* The colours, radii and type follow the app's tokens in utils/theme.ts. */
@font-face {
  font-family: 'Plus Jakarta Sans';
  src: url('PlusJakartaSans-Regular.ttf');
  font-display: swap;
}
@font-face {
  font-family: 'Plus Jakarta Sans';
  src: url('PlusJakartaSans-Bold.ttf');
  font-weight: 700;
  font-display: swap;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: linear-gradient(#bad5f4, #dbe9f9 20%, #ffffff 50%, #ffe8cc 80%, #ffd099);
  color: #18181b;
  font:
    1rem/1.5 'Plus Jakarta Sans',
    system-ui,
    sans-serif;
  text-align: center;
  overflow-wrap: anywhere;
}

header {
  padding: 15px 16px;
  background: #2376d8;
  box-shadow: 0 2px 4px rgb(0 0 0 / 10%);
  color: #ffffff;
  font-size: 1.25rem;
  font-weight: 700;
}

main {
  display: grid;
  gap: 12px;
  width: min(100% - 32px, 420px);
  margin: clamp(24px, 12vh, 120px) auto 24px;
  padding: 32px 20px 20px;
  border: 1px solid #e4e4e7;
  border-radius: 16px;
  background: #ffffff;
}

img {
  margin: 0 auto 4px;
}

h1 {
  font-size: 1.5rem;
  line-height: 1.3;
}

p {
  margin-bottom: 8px;
  color: #52525b;
}

.error {
  padding: 12px;
  border-radius: 12px;
  background: #fcecec;
  color: #cb2121;
  font-size: 0.875rem;
}

.button {
  min-height: 50px;
  padding: 12px 16px;
  border: 1px solid #2376d8;
  border-radius: 12px;
  background: #2376d8;
  color: #ffffff;
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}

.button.secondary {
  background: #ffffff;
  color: #1f68be;
}

.button:active,
.button[aria-disabled='true'] {
  opacity: 0.7;
}

.button:focus-visible {
  outline: 3px solid #17508f;
  outline-offset: 2px;
}
