body {
  margin: 0;
  font:
    14px/1.4 system-ui,
    sans-serif;
  color: #1f1f1f;
  background: #f1ece8;
}
main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 24px;
  padding: 16px;
}
iframe {
  width: 390px;
  height: min(844px, 100vh - 52px);
  border: 10px solid #1f1f1f;
  border-radius: 36px;
  background: white;
}
aside {
  display: flex;
  flex-direction: column;
  gap: 10px;
  flex: 1 1 300px;
  max-width: 440px;
  max-height: calc(100vh - 32px);
  overflow: auto;
}
section {
  display: grid;
  gap: 8px;
  padding: 14px;
  border-radius: 12px;
  background: white;
}
h1,
h2,
p {
  margin: 0;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 20px;
}
h2 {
  font-size: 15px;
}
small {
  display: block;
  color: #666666;
}
pre {
  font: inherit;
  white-space: pre-wrap;
}
button,
select {
  padding: 6px 10px;
  border: 1px solid #8a8a8a;
  border-radius: 8px;
  font: inherit;
  text-align: left;
  background: white;
  cursor: pointer;
}
button:hover,
.notification {
  background: #fff3eb;
}
.buttons {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}
.logins {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
}
