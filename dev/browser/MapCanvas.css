.map-canvas {
  position: absolute;
  inset: 0;
  overflow: hidden;
}

.map-canvas canvas {
  position: absolute;
  inset: 0;
  outline-offset: -2px;
}

.map-canvas .maplibregl-interactive canvas {
  cursor: grab;
  touch-action: none;
}
