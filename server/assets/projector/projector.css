* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
html {
  font:
    min(2.3vw, 4.1vh)/1.25 system-ui,
    sans-serif;
  color: #1f1f1f;
  background: #fafafa;
  overflow-wrap: anywhere;
}
main {
  display: flex;
  flex-direction: column;
  gap: 0.7rem;
  height: 100vh;
  padding-bottom: 0.7rem;
}
header {
  display: flex;
  align-items: baseline;
  gap: 1rem;
  padding: 0.5rem 1.5rem;
  border-radius: 0 0 0.8rem 0.8rem;
  background: #ff8a3c;
}
header h1 {
  font-size: 1.2rem;
}
header span {
  flex: 1;
  font-size: 0.8rem;
}
.label {
  font-size: 0.7em;
  font-weight: 700;
  color: #b84a00;
}
.session {
  display: flex;
  flex: 1;
  flex-direction: column;
  justify-content: center;
  gap: 0.15em;
  padding: 0 1.5rem;
  font-size: 2rem;
}
.session:has(+ .panels) {
  flex: none;
  font-size: 1rem;
}
.session h2 {
  font-size: 1.35em;
  line-height: 1.15;
}
.speakers {
  font-size: 0.75em;
  color: #666666;
}
.panels {
  display: flex;
  flex: 1;
  gap: 0.8rem;
  min-height: 0;
  padding: 0 1.5rem;
}
.panels > * {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 0.45em;
  overflow: hidden;
}
.questions li,
.poll {
  padding: 0.5em 0.7em;
  border: 2px solid #ededed;
  border-radius: 0.5rem;
  background: #ffffff;
  list-style: none;
}
.questions .on-stage {
  border-color: #e65c00;
  background: #fff3eb;
}
.on-stage p {
  font-size: 1.35em;
  font-weight: 700;
}
.poll label {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 0.15em 0.5em;
}
progress {
  grid-column: 1 / -1;
  width: 100%;
  height: 0.55em;
  border: 0;
  border-radius: 0.3em;
  overflow: hidden;
  appearance: none;
  background: #ffe0cc;
}
progress::-webkit-progress-bar {
  background: #ffe0cc;
}
progress::-webkit-progress-value {
  background: #e65c00;
}
progress::-moz-progress-bar {
  background: #e65c00;
}
footer {
  padding: 0 1.5rem;
  font-size: 0.85rem;
}
footer b {
  color: #b84a00;
}
aside {
  position: fixed;
  right: 1.5rem;
  bottom: 0.7rem;
  padding: 0.2rem 0.6rem;
  border-radius: 1rem;
  font-size: 0.6rem;
  background: #ffc107;
}
