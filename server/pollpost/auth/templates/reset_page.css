* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: linear-gradient(#f4f1d9, #fbfaf3 24%, #fff 52%);
  color: #111a32;
  font-family: Inter, system-ui, sans-serif;
  line-height: 1.5;
  overflow-wrap: break-word;
}

header,
main {
  width: 100%;
  max-width: 28rem;
  margin-inline: auto;
  padding: 32px 24px 0;
}

header,
h1 {
  font-family: "League Spartan", system-ui, sans-serif;
  font-weight: 700;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
  font-size: 1.75rem;
}

main {
  flex: 1;
  padding-bottom: 24px;
}

h1 {
  margin-bottom: 8px;
  font-size: clamp(1.75rem, 9.5vw, 2.375rem);
  line-height: 1.1;
}

p {
  color: #566175;
}

label {
  display: block;
  margin: 20px 0 8px;
  font-size: 0.9375rem;
  font-weight: 600;
}

input,
button {
  width: 100%;
  min-height: 56px;
  padding: 0 16px;
  border-radius: 16px;
  font: inherit;
}

input {
  border: 1px solid #8a94a6;
  background: #fff;
  color: inherit;
}

input:focus {
  outline: 2px solid #047570;
  outline-offset: -1px;
}

input[aria-invalid] {
  outline: 2px solid #c81e1e;
  outline-offset: -1px;
}

button {
  margin-top: 24px;
  border: 0;
  background: #047570;
  color: #fff;
  font-weight: 600;
  cursor: pointer;
}

button:hover,
button:active {
  background: #035e5a;
}

button:focus-visible {
  outline: 2px solid #111a32;
  outline-offset: 2px;
}

.hint,
.error {
  margin-top: 8px;
  font-size: 0.8125rem;
}

.error {
  color: #c81e1e;
  font-weight: 600;
}

.result {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  text-align: center;
}

.result svg {
  margin-bottom: 24px;
}

footer svg {
  display: block;
  width: 100%;
  height: 64px;
}

footer p {
  padding: 16px 24px 32px;
  background: #ddf7f5;
  color: #047570;
  font-size: 0.875rem;
  font-weight: 600;
  text-align: center;
}
