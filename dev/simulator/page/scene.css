.night {
  padding: 84px 44px 14px;
  border-radius: 8px;
  overflow: hidden;
  background:
    linear-gradient(#07130f, #07130f) bottom / 100% 22px no-repeat,
    radial-gradient(circle at calc(100% - 40px) 26px, var(--color-preview) 11px, transparent 12px),
    radial-gradient(circle at calc(100% - 46px) 30px, #e2e8f0 12px, transparent 13px),
    radial-gradient(circle at 24px 14px, #94a3b8 0.8px, transparent 1.4px) 0 0 / 137px 61px,
    radial-gradient(circle at 70px 25px, #64748b 0.7px, transparent 1.3px) 0 0 / 89px 83px,
    linear-gradient(var(--color-preview) 60px, #15203f);
}

.night:not(:has(.house)) {
  padding: 12px;
  background: var(--color-preview);
}

/* Each row of fixtures hangs under a fascia board, in front of lap siding. */
.house {
  --row-height: 156px;
  position: relative;
  display: grid;
  grid-auto-flow: dense;
  grid-auto-rows: var(--row-height);
  grid-template-columns: repeat(auto-fit, minmax(112px, 1fr));
  background:
    linear-gradient(#334155 8px, #0006 8px, transparent 24px) 0 0 / 100% var(--row-height),
    linear-gradient(#121a2c 12px, #0d1423 12px) 0 0 / 100% 13px;
}

/* The roof and its chimney. */
.house::before {
  content: '';
  position: absolute;
  inset: -68px -22px 100%;
  background: linear-gradient(#1e293b 9px, #182233 9px) bottom / 100% 10px;
  clip-path: polygon(
    0 100%,
    9% 32%,
    18% 32%,
    18% 0,
    22% 0,
    22% 32%,
    58% 32%,
    68% 0,
    78% 32%,
    91% 32%,
    100% 100%
  );
}

.fixture {
  display: flex;
  flex-direction: column;
  align-items: center;
  min-width: 0;
  padding: 8px 0 0;
  border-radius: 8px;
  background: none;
}

.fixture[data-type='pixel'] {
  grid-column: 1 / -1;
  order: -1;
}

@media (width > 1200px) {
  .fixture[data-type='pixel'] {
    grid-column: span 4;
  }
}

.fixture:hover {
  background: #ffffff0a;
}

.fixture[aria-pressed='true'],
.dot[aria-pressed='true'] {
  outline: 2px solid var(--color-accent);
}

.fixture-name {
  max-width: 100%;
  padding: 0 4px;
  overflow: hidden;
  font-size: 12px;
  font-weight: 600;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.downlight,
.strip,
.fan {
  flex: none;
  width: 100%;
  height: 96px;
}

.strip {
  display: flex;
  padding: 0 10px;
}

/* Screen blending makes a black, unlit beam invisible. */
.downlight,
.pixel {
  position: relative;
  mix-blend-mode: screen;
  transition-property: color;
  transition-timing-function: linear;
}

.pixel {
  flex: 1;
}

/* The beam. */
.downlight::before,
.pixel::before {
  content: '';
  position: absolute;
  inset: 0;
  background: conic-gradient(
    at 50% -8px,
    transparent 142deg,
    currentcolor 168deg 192deg,
    transparent 218deg
  );
  mask: linear-gradient(#000, #0006 45%, transparent);
}

.pixel::before {
  inset: 0 -90%;
  background: linear-gradient(90deg, transparent, currentcolor, transparent);
  opacity: 0.5;
}

/* The bulb. */
.downlight::after,
.pixel::after {
  content: '';
  position: absolute;
  top: 0;
  left: 50%;
  width: 22px;
  height: 8px;
  border-radius: 0 0 11px 11px;
  background: linear-gradient(#39404f, #39404f) currentcolor;
  background-blend-mode: screen;
  box-shadow: 0 2px 14px 2px;
  translate: -50%;
}

.pixel::after {
  width: min(6px, 70%);
  height: 6px;
  box-shadow: 0 1px 5px 1px;
}

.fan {
  width: 96px;
  padding: 10px;
  fill: #64748b;
  animation: spin linear infinite;
}

.fan circle {
  fill: #cbd5e1;
}

.site {
  display: grid;
  grid-template-columns: repeat(auto-fill, 9px);
  justify-content: space-between;
  gap: 3px;
  content-visibility: auto;
  contain-intrinsic-height: auto 600px;
}

.dot {
  height: 9px;
  padding: 0;
  border-radius: 50%;
  background: currentcolor;
  color: var(--color-inset);
}

.dot[data-offline='true'] {
  border: 1px solid var(--color-danger);
}

[data-blinking='true'] :is(.downlight, .pixel, .fan path),
.dot[data-blinking='true'] {
  animation: blink 700ms steps(1) infinite;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

@keyframes blink {
  from {
    color: #fff;
    fill: #fff;
  }
  50% {
    color: #000;
    fill: #64748b;
  }
}

@media (prefers-reduced-motion) {
  .fan {
    animation-name: none;
  }
}
