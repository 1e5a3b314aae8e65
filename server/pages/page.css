* {
  box-sizing: border-box;
}

html {
  color-scheme: dark;
  background: #2b2b2b;
  color: #f3efe0;
  font-family: system-ui, sans-serif;
  line-height: 1.55;
  overflow-wrap: anywhere;
}

body {
  max-width: 40rem;
  margin: 0 auto;
  padding: 1.5rem 1rem;
}

header {
  color: #25c088;
  font-size: 1.25rem;
  font-weight: 700;
}

h1,
h2,
strong {
  color: #ffffff;
}

h1 {
  font-size: 1.75rem;
  line-height: 1.2;
}

h2 {
  margin: 2rem 0 0;
  font-size: 1.125rem;
}

ul {
  padding-left: 1.25rem;
}

li {
  margin-bottom: 0.5rem;
}

a {
  color: #25c088;
}

form {
  display: grid;
  gap: 0.5rem;
  padding: 1rem;
  border-radius: 12px;
  background: #222222;
}

label {
  font-weight: 600;
}

input,
button {
  width: 100%;
  min-height: 48px;
  padding: 0.5rem 0.75rem;
  border-radius: 8px;
  font: inherit;
}

input {
  border: 1px solid #f3f3f360;
  background: #2b2b2b;
  color: #ffffff;
}

input[aria-invalid='true'] {
  border-color: #ff6b6b;
}

button {
  margin-top: 0.5rem;
  border: 0;
  background: #25c088;
  color: #06100a;
  font-weight: 700;
  cursor: pointer;
}

button:active {
  opacity: 0.7;
}

button.destructive {
  background: #c02525;
  color: #ffffff;
}

.error {
  margin: 0;
  color: #ff6b6b;
}

.error:empty {
  display: none;
}

footer {
  display: flex;
  flex-wrap: wrap;
  column-gap: 1.25rem;
  margin-top: 2.5rem;
  border-top: 1px solid #d9d9d930;
  font-size: 0.875rem;
}

footer a {
  padding: 0.75rem 0;
  color: #f3efe0b3;
}
