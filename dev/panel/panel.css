/* The panel: a column beside the frame, or a drawer in a narrow window. */

#panel {
  font-size: 13px;
  line-height: 18px;

  aside {
    display: grid;
    align-content: start;
    gap: 14px;
    box-sizing: border-box;
    width: 300px;
    max-height: 100%;
    padding: 16px;
    overflow-y: auto;
    border-radius: 16px;
    background: var(--surface);
  }

  h1 {
    margin: 0 0 4px;
    font: 16px Inter-SemiBold;
  }

  h2,
  legend {
    margin: 0 0 4px;
    padding: 0;
    color: var(--secondary-text);
    font: 11px Inter-SemiBold;
    letter-spacing: 0.4px;
    text-transform: uppercase;
  }

  p {
    margin: 0;
    color: var(--secondary-text);
  }

  strong {
    font-family: Inter-SemiBold;
    font-weight: normal;
  }

  output {
    padding: 8px 10px;
    border-radius: 10px;
    background: light-dark(#fff4de, #3a2f14);
  }

  fieldset {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 2px 4px;
    min-width: 0;
    margin: 0;
    padding: 0;
    border: 0;
  }

  label {
    display: flex;
    align-items: center;
    gap: 6px;
    min-height: 24px;
    white-space: nowrap;
  }

  input {
    margin: 0;
    accent-color: var(--accent);
  }

  button,
  select {
    padding: 4px 8px;
    border: 0;
    border-radius: 8px;
    background: var(--field);
    color: inherit;
    font: inherit;
    cursor: pointer;
  }

  button {
    color: var(--accent);
  }

  ul {
    display: grid;
    gap: 6px;
    margin: 0;
    padding: 0;
  }

  li {
    display: flex;
    align-items: center;
    justify-content: space-between;
    padding: 8px 4px 8px 10px;
    border-radius: 10px;
    background: var(--field);
  }

  li div {
    overflow-wrap: anywhere;
  }
}

@media (width >= 760px) {
  #panel {
    width: 300px;
    margin-block: var(--frame-margin);
  }

  #panel-toggle {
    display: none;
  }
}

@media (width < 760px) {
  #panel {
    position: fixed;
    inset: 8px 0 8px auto;
    display: flex;
    align-items: center;
    pointer-events: none;

    > * {
      pointer-events: auto;
    }

    aside {
      border-radius: 16px 0 0 16px;
      box-shadow: 0 4px 32px rgb(0 0 0 / 35%);
    }

    aside[data-open='false'] {
      display: none;
    }

    #panel-toggle {
      width: 14px;
      height: 48px;
      padding: 0;
      border-radius: 8px 0 0 8px;
      background: rgb(110 110 118 / 60%);
      color: #fff;
    }
  }
}
