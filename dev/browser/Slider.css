.slider {
  appearance: none;
  width: 100%;
  height: 44px;
  margin: -4px 0;
  background: none;
  outline: none;
  cursor: pointer;
}

.slider::-webkit-slider-runnable-track {
  height: 6px;
  border-radius: 3px;
  background: var(--track);
}

.slider::-moz-range-track {
  height: 6px;
  background: var(--track);
}

.slider::-webkit-slider-thumb {
  appearance: none;
  width: 26px;
  height: 26px;
  margin-top: -10px;
  border: 4px solid var(--ring);
  border-radius: 50%;
  background: white;
}

.slider:focus-visible::-webkit-slider-thumb {
  outline: 2px solid var(--ring);
  outline-offset: 2px;
}
