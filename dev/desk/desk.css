.desk {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 56px;
  min-width: 0;
  padding: 0 32px;
  background: color-mix(in srgb, var(--canvas), black 4%);
  color: var(--ink);
  font:
    14px/20px Inter_400Regular,
    system-ui,
    sans-serif;
}

.desk main {
  min-width: 0;
}

.desk iframe {
  display: block;
  max-width: 100%;
  max-height: calc(100vh - 48px);
  border: 0;
  border-radius: 28px;
  background: var(--canvas);
  box-shadow:
    0 0 0 8px black,
    0 0 0 9px var(--raised),
    0 24px 64px var(--shadow);
}

.desk aside {
  display: grid;
  flex: none;
  gap: 28px;
  box-sizing: border-box;
  width: 392px;
  max-height: 100%;
  padding: 24px 4px;
  overflow-y: auto;
}

.desk header {
  display: grid;
  grid-template-columns: 44px 1fr;
  column-gap: 12px;
}

.desk header img {
  grid-row: span 2;
  width: 44px;
}

.desk h1 {
  margin: 0;
  font:
    17px/24px Inter_600SemiBold,
    system-ui;
}

.desk header p {
  margin: 0;
  color: var(--faint);
  font-size: 13px;
}

.desk section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 10px;
}

.desk h2 {
  margin: 0;
  color: var(--faint);
  font:
    12px/16px Inter_600SemiBold,
    system-ui;
  letter-spacing: 0.7px;
  text-transform: uppercase;
}

.desk .card {
  border-radius: 16px;
  background: var(--surface);
}

.desk .row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 48px;
  margin-left: 16px;
  padding-right: 12px;
}

.desk .row + .row {
  border-top: 1px solid var(--line);
}

.desk .row :is(span, select) {
  flex: 1;
  min-width: 0;
  border: 0;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

.desk input {
  width: 18px;
  height: 18px;
  accent-color: var(--solid);
}

.desk .chips {
  display: flex;
  gap: 6px;
}

.desk .chips button {
  flex: auto;
  padding-inline: 0;
}

.desk button {
  padding: 6px 12px;
  border: 0;
  border-radius: 999px;
  background: var(--fill);
  color: var(--soft);
  font: inherit;
  font-size: 13px;
  cursor: pointer;
  transition: 150ms;
}

.desk button:hover {
  color: var(--ink);
}

.desk button:active {
  scale: 0.97;
}

.desk button[aria-pressed='true'] {
  background: var(--ink);
  color: var(--canvas);
}

.desk button.solid {
  padding-inline: 16px;
  background: var(--solid);
  color: var(--onSolid);
}

.desk button.drop {
  padding: 22px;
  border: 1px dashed color-mix(in srgb, var(--faint), transparent);
  border-radius: 16px;
  background: none;
}

.desk button.drop.over {
  border-color: var(--accent);
  color: var(--accent);
}

/* A window that is narrowed later: the app fills it, without restarting. */
@media (max-width: 899px) {
  .desk aside {
    display: none;
  }

  .desk iframe {
    position: fixed;
    inset: 0;
    min-width: 100%;
    min-height: 100%;
    border-radius: 0;
  }
}
