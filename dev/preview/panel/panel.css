:root {
  --page-background: #e6e9ee;
  --card: #ffffff;
  --text: #212121;
  --secondary-text: #5f6368;
  --border: #dfe2e7;
  --accent: #1565c0;
  --accent-tint: #e3f0fc;

  @media (prefers-color-scheme: dark) {
    --page-background: #282c33;
    --card: #1b1e23;
    --text: #ececec;
    --secondary-text: #a8a8a8;
    --border: #383d45;
    --accent: #90caf9;
    --accent-tint: #16304a;
  }
}

/* At the top centre, above the header's title, it covers no control. */
#panel-handle {
  position: fixed;
  z-index: 10000;
  top: 0;
  left: calc(50% - 16px);
  width: 32px;
  height: 8px;
  border: 0;
  border-radius: 0 0 6px 6px;
  background: #f9a825;
  cursor: pointer;
}

#panel > div {
  display: contents;
}

body:not(.wide-layout) #panel aside {
  position: fixed;
  z-index: 10000;
  inset: 0;
  padding: 12px;
  background: var(--page-background);
}

#panel aside {
  box-sizing: border-box;
  height: 100%;
  overflow-y: auto;
  scrollbar-width: thin;
  color: var(--text);
  font-size: 14px;
  line-height: 1.4;

  header {
    display: flex;
    align-items: center;
    gap: 8px;
  }

  h1 {
    flex: 1;
    margin: 0;
    font-size: 20px;
  }

  h2 {
    margin: 0 0 4px;
    font-size: 15px;
  }

  section {
    margin-top: 12px;
    padding: 12px 16px;
    border-radius: 12px;
    background: var(--card);
  }

  p {
    margin: 2px 0;
    overflow-wrap: anywhere;
    white-space: pre-wrap;
  }

  a {
    color: var(--accent);
  }

  ul {
    max-height: 320px;
    margin: 0;
    padding: 0;
    overflow: auto;
    scrollbar-width: thin;
    list-style: none;
  }

  li {
    padding: 8px 0;
  }

  li + li {
    border-top: 1px solid var(--border);
  }

  button,
  select {
    padding: 6px 12px;
    border: 0;
    border-radius: 8px;
    background: var(--accent-tint);
    color: var(--accent);
    font: inherit;
    font-weight: 500;
    cursor: pointer;
    field-sizing: content;
  }

  header button {
    background: var(--card);
  }

  button:is(:active, :disabled) {
    opacity: 0.6;
  }

  [role='switch'] {
    width: 38px;
    height: 22px;
    margin: 0;
    border-radius: 11px;
    appearance: none;
    background: radial-gradient(circle, #fff 8px, transparent 9px) left / 22px
      no-repeat #8a9099;
    cursor: pointer;
    transition: background 0.15s;
  }

  [role='switch']:checked {
    background-color: #1976d2;
    background-position: right;
  }

  .columns {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(290px, 1fr));
    column-gap: 12px;
  }

  .row {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
    min-height: 38px;
  }

  .caption {
    color: var(--secondary-text);
    font-size: 13px;
  }

  .badge {
    margin-right: 8px;
    padding: 2px 8px;
    border-radius: 10px;
    background: var(--accent-tint);
    color: var(--accent);
    font-size: 12px;
    font-weight: 500;
  }

  .otp-code {
    float: right;
    line-height: 1.2;
    font-size: 18px;
    letter-spacing: 1px;
    user-select: all;
  }

  .notification {
    display: grid;
    width: 100%;
    color: var(--text);
    font-weight: 400;
    text-align: left;
  }

  .printout {
    width: max-content;
    min-width: 32ch;
    margin: 0 auto;
    padding: 12px;
    border: 1px solid var(--border);
    background: #fffef9;
    color: #000;
    font: 12px / 1.3 monospace;

    div {
      display: flex;
    }

    span {
      height: 1lh;
      transform-origin: top left;
      white-space: pre;
    }
  }
}
