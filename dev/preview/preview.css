@font-face {
  font-family: PlusJakartaSans-Medium;
  src: url('/src/assets/fonts/PlusJakartaSans-Medium.ttf');
}
@font-face {
  font-family: PlusJakartaSans-SemiBold;
  src: url('/src/assets/fonts/PlusJakartaSans-SemiBold.ttf');
}
@font-face {
  font-family: PlusJakartaSans-Bold;
  src: url('/src/assets/fonts/PlusJakartaSans-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
html {
  background: #2b2b2b;
  color: #f3efe0;
  color-scheme: dark;
}
body {
  overflow: hidden;
}
#root {
  display: flex;
}
.loading {
  margin: auto;
  font-family: PlusJakartaSans-Medium;
}

/* A phone's scroll bars take no width. */
div {
  scrollbar-width: none;
}

.workspace {
  display: flex;
  flex: 1;
  gap: 24px;
  align-items: center;
  justify-content: safe center;
  padding: 16px;
  overflow-x: auto;
  background: #151515;
  font: 13px/1.5 PlusJakartaSans-Medium;
}
.workspace iframe,
.workspace aside {
  flex: none;
  height: min(844px, 100vh - 52px);
}
.workspace iframe {
  width: 390px;
  border: 10px solid #000;
  border-radius: 28px;
  outline: 1px solid #4d4d4d;
}
.workspace aside {
  width: 280px;
  overflow-y: auto;
}
.workspace h2,
.workspace h3 {
  margin: 14px 0 4px;
  font: 13px PlusJakartaSans-Bold;
}
.workspace h2 {
  font-size: 18px;
}
.workspace label {
  display: block;
}
.workspace p {
  margin: 4px 0;
  color: #f3efe0b3;
  white-space: pre-line;
  overflow-wrap: anywhere;
}
.workspace button,
.workspace select {
  margin: 0 6px 6px 0;
  padding: 4px 10px;
  border: 1px solid #4d4d4d;
  border-radius: 8px;
  background: #2b2b2b;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.workspace button:hover {
  border-color: #25c088;
}
