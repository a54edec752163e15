/* The transit diagram. Its colours follow the app's theme through color-scheme. */

.map {
  position: absolute;
  inset: 0;
  overflow: clip;
}

.map[data-interactive='true'] {
  cursor: crosshair;
  touch-action: none;
}

.map > svg {
  display: block;
}

.map [data-line='green'] {
  color: light-dark(#2fa58a, #3a9f89);
}

.map [data-line='orange'] {
  color: light-dark(#f0a04b, #c98a48);
}

.map [data-line='interchange'] {
  color: light-dark(#3a3d45, #d5d7dc);
}

.map-grid,
.map-river,
.map-line-casing,
.map-line {
  fill: none;
  stroke-linecap: round;
}

.map-grid {
  stroke: light-dark(#f7f8fa, #2e3035);
  stroke-width: 1.5;
}

.map-river {
  stroke: light-dark(#cfe0f5, #203149);
}

.map-line-casing {
  stroke: light-dark(#fff, #1d1f22);
}

.map-line {
  stroke: currentcolor;
}

.map-stop[role='button'] {
  cursor: pointer;
  outline: none;
}

.map-stop-marker {
  fill: light-dark(#fff, #1d1f22);
  stroke: currentcolor;
  stroke-width: 3;
  transition: scale 120ms;
}

.map-stop[role='button']:is(:hover, :focus-visible) .map-stop-marker {
  scale: 1.35;
}

.map-stop text {
  font: 12px Inter-SemiBold;
  fill: light-dark(#474b55, #c5c8cf);
  stroke: light-dark(#eceef1, #26282c);
  stroke-width: 3;
  stroke-linejoin: round;
  paint-order: stroke;
}

.map-overlay {
  position: absolute;
  top: 0;
  left: 0;
  display: flex;
  translate: -50% -50%;
}

.map-overlay,
.map-overlay * {
  pointer-events: none !important;
}

.map-pin {
  translate: -50% -100%;
}
