body {
  display: flex;
  align-items: center;
  justify-content: safe center;
  gap: 40px;
  min-height: 100vh;
  margin: 0;
  padding: 0 24px;
  background: #2a2a2e;
  color: #fff;
  font:
    15px/1.5 system-ui,
    sans-serif;
}

aside {
  flex: 0 0 220px;
}

h1 {
  font-size: 22px;
}

p {
  color: #c4c4c9;
}

button {
  width: 100%;
  height: 44px;
  margin-top: 8px;
  border: 0;
  border-radius: 22px;
  background: #45454b;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

main {
  display: flex;
  gap: 24px;
}

iframe {
  width: 390px;
  height: clamp(568px, 100vh - 36px, 844px);
  border: 8px solid #000;
  border-radius: 36px;
  background: #0f0f0f;
}

.landscape {
  flex-direction: column;
}
.landscape iframe {
  width: 844px;
  height: 390px;
}
