@import 'leaflet/dist/leaflet.css';

/* The colour variables are set from palette.js. */
html,
body,
#map {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
body,
#map {
  background: var(--land, transparent);
  font:
    600 13px/1.25 system-ui,
    -apple-system,
    Roboto,
    sans-serif;
}
body {
  color: var(--text);
  -webkit-user-select: none;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}
#map {
  z-index: 0;
  outline-offset: -3px;
}
button {
  width: 44px;
  height: 44px;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
button:focus-visible {
  outline: 3px solid var(--accent);
  border-radius: 22px;
}
button svg {
  width: 18px;
  height: 18px;
  flex: none;
  fill: none;
  stroke: currentColor;
  stroke-width: 2.3;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.pin {
  position: absolute;
  left: -22px;
  top: -22px;
  display: flex;
  align-items: center;
  justify-content: center;
  transform: translate(var(--x), var(--y));
  pointer-events: auto;
}
.head {
  position: relative;
  display: flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 1px;
  box-sizing: border-box;
  min-width: 32px;
  height: 32px;
  padding: 0 5px;
  border: 2px solid #fff;
  border-radius: 16px;
  background: var(--pin);
  color: #fff;
  font-weight: 800;
  white-space: nowrap;
  box-shadow: 0 2px 5px #0005;
  transition: transform 0.12s;
}
.head svg {
  width: 15px;
  height: 15px;
}
.mark {
  position: absolute;
  top: -9px;
  right: -9px;
  width: 15px;
  height: 15px;
  border: 1.5px solid #fff;
  border-radius: 50%;
  background: #b3261e;
  font-size: 12px;
  line-height: 15px;
  text-align: center;
}
.pin:active .head {
  transform: scale(0.92);
}
.stem {
  position: absolute;
  left: 21px;
  top: 22px;
  width: 2px;
  height: var(--stem);
  background: var(--pin);
  transform: rotate(var(--turn));
  transform-origin: top;
  pointer-events: none;
}
.stem::after {
  content: '';
  position: absolute;
  left: -3.5px;
  bottom: -4.5px;
  width: 6px;
  height: 6px;
  border: 1.5px solid #fff;
  border-radius: 50%;
  background: var(--pin);
}
.title {
  display: none;
  position: absolute;
  bottom: 47px;
  width: max-content;
  max-width: 170px;
  padding: 5px 10px;
  overflow: hidden;
  border-radius: 14px;
  background: var(--card);
  color: var(--text);
  text-overflow: ellipsis;
  white-space: nowrap;
  box-shadow: 0 2px 8px #0004;
  pointer-events: none;
}
.title-below .title {
  top: 47px;
  bottom: auto;
}
[data-edge='beyond'] .title {
  visibility: hidden;
}
[data-edge='left'] .title {
  left: 0;
}
[data-edge='right'] .title {
  right: 0;
}
.pin[aria-pressed='true'] .head {
  transform: scale(1.2);
  box-shadow:
    0 0 0 2px var(--text),
    0 3px 8px #0006;
}
.pin[aria-pressed='true'] .title,
.pin:focus-visible .title {
  display: block;
}
/* With no streets to go by, the stops' own names are the map, unless they would cover places to choose from. */
body:is([data-detail='none'], [data-detail='unreachable']):not(.has-choices) .has-room[aria-pressed='false'] .title {
  display: block;
  top: 52px;
  bottom: auto;
  max-width: 120px;
  padding: 1px 6px;
  border-radius: 7px;
  font-size: 12px;
  box-shadow: 0 1px 3px #0002;
}
.cluster .head {
  min-width: 36px;
  height: 36px;
  border-radius: 18px;
  background: var(--accent);
  color: var(--card);
  box-shadow: 0 0 0 4px #8bc34a66;
}

.choice {
  position: absolute;
  left: -18px;
  top: -18px;
  width: 36px;
  height: 36px;
  display: flex;
  align-items: center;
  justify-content: center;
  pointer-events: auto;
}
/* Reaches a thumb's width without taking that much of the map from its neighbours. */
.choice::before {
  content: '';
  position: absolute;
  inset: -4px;
}
.disc {
  position: relative;
  display: flex;
  align-items: center;
  justify-content: center;
  box-sizing: border-box;
  width: 26px;
  height: 26px;
  border: 1.5px solid #fff;
  border-radius: 9px;
  background: var(--pin);
  color: #fff;
  box-shadow: 0 1px 3px #0004;
  transition: transform 0.12s;
}
.disc svg {
  width: 14px;
  height: 14px;
}
/* An idea: the round head of a stop's pin, not filled in yet. */
.hollow .disc {
  width: 28px;
  height: 28px;
  border: 2.5px solid var(--pin);
  border-radius: 50%;
  background: #fff;
  color: var(--pin);
}
.choice[inert] {
  pointer-events: none;
}
.choice[inert] .disc {
  width: 9px;
  height: 9px;
  box-shadow: none;
}
.disc .mark {
  color: #fff;
  font-weight: 800;
}
.choice:not(.has-caution) .mark,
.choice[inert] .mark,
.choice[inert] svg {
  display: none;
}
.choice .name {
  display: none;
  position: absolute;
  top: 35px;
  width: max-content;
  max-width: 104px;
  overflow: hidden;
  color: var(--text);
  font-size: 11px;
  text-overflow: ellipsis;
  white-space: nowrap;
  text-shadow:
    0 0 2px var(--land),
    0 0 3px var(--land),
    0 0 4px var(--land);
  pointer-events: none;
}
.choice:is(.is-named, [aria-pressed='true'], :focus-visible) .name {
  display: block;
}
.choice:is(:active, [aria-pressed='true']) .disc {
  transform: scale(1.3);
  box-shadow: 0 0 0 1.5px var(--text);
}
.choice[aria-pressed='true'] .name {
  top: 40px;
  max-width: 170px;
  padding: 2px 8px;
  border-radius: 9px;
  background: var(--card);
  text-shadow: none;
  box-shadow: 0 1px 4px #0004;
}

.landmark {
  position: absolute;
  left: -52px;
  top: -12px;
  width: 104px;
  display: flex;
  flex-direction: column;
  align-items: center;
  padding-top: 7px;
  color: var(--label);
  font-size: 11px;
  line-height: 13px;
  text-shadow:
    0 0 2px var(--land),
    0 0 3px var(--land),
    0 0 4px var(--land);
  pointer-events: auto;
}
.landmark::before {
  content: '';
  flex: none;
  box-sizing: border-box;
  width: 10px;
  height: 10px;
  margin-bottom: 2px;
  border: 2.5px solid var(--route);
  border-radius: 50%;
  background: var(--card);
  opacity: 0.75;
}
.landmark span {
  display: -webkit-box;
  flex: none;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
.landmark:is(:active, [aria-pressed='true']) {
  color: var(--text);
  font-weight: 800;
}
.landmark:is(:active, [aria-pressed='true'])::before {
  background: var(--route);
  opacity: 1;
}

.route-edge {
  stroke: var(--card);
  stroke-width: 7;
}
.route {
  stroke: var(--route);
  stroke-width: 4;
}
.dashed {
  stroke-width: 3;
  stroke-dasharray: 0.5 7;
}
.journey {
  stroke: var(--text);
  stroke-width: 2.5;
  stroke-opacity: 0.7;
  stroke-dasharray: 10 8;
}
.area {
  stroke: var(--accent);
  stroke-width: 2;
  fill: var(--accent);
  fill-opacity: 0.12;
}
.ring {
  stroke: var(--accent);
  stroke-width: 1;
  stroke-opacity: 0.28;
  fill: #8bc34a;
  fill-opacity: 0.06;
}
.ring-size span {
  position: absolute;
  color: var(--parkLabel);
  font-size: 10px;
  white-space: nowrap;
  transform: translate(-50%, -50%) rotate(45deg) translateY(-7px);
}
.ring-size.west span {
  transform: translate(-50%, -50%) rotate(-45deg) translateY(-7px);
}

#overlay {
  position: absolute;
  left: 0;
  right: 0;
  pointer-events: none;
}
#buttons {
  position: absolute;
  top: 8px;
  right: 8px;
  display: flex;
  flex-direction: column;
  border-radius: 22px;
  background: var(--card);
  box-shadow: 0 2px 8px #0003;
  pointer-events: auto;
}
#buttons button:active {
  opacity: 0.5;
}
#buttons svg {
  vertical-align: middle;
}
#locator {
  position: absolute;
  width: 108px;
  height: 108px;
  border: 3px solid var(--card);
  border-radius: 18px;
  background: var(--land);
  box-shadow: 0 2px 8px #0003;
}
#locator::after {
  content: '';
  position: absolute;
  z-index: 1000;
  inset: 28px;
  border: 1.5px solid var(--accent);
  border-radius: 50%;
  background: #8bc34a33;
}
[data-corner='bottom-right'] {
  right: 8px;
  bottom: 28px;
}
[data-corner='top-left'] {
  left: 12px;
  top: 16px;
}
[data-corner='bottom-left'] {
  left: 8px;
  bottom: 58px;
}
#notice {
  position: absolute;
  left: 8px;
  bottom: 28px;
  max-width: calc(100% - 32px);
  padding: 3px 8px;
  border-radius: 13px;
  background: var(--card);
  color: var(--label);
  font-size: 11px;
  box-shadow: 0 1px 4px #0002;
}
#notice:empty {
  opacity: 0;
}
#footer {
  position: absolute;
  left: 8px;
  right: 8px;
  bottom: 6px;
  display: flex;
  align-items: flex-end;
  justify-content: space-between;
  gap: 8px;
  color: var(--label);
  font-size: 10px;
  font-weight: 500;
}
#credit {
  padding: 1px 6px;
  border-radius: 8px;
  background: var(--land);
}
#footer .leaflet-control-scale-line {
  border-width: 0 1px 1px;
  border-color: var(--label);
  background: var(--land);
  color: inherit;
  text-shadow: none;
}

@media (max-width: 290px) {
  #footer .leaflet-control-scale {
    display: none;
  }
}

/* A small map is zoomed by pinching, and keeps its room for the pins. */
@media (pointer: coarse), (max-height: 260px) {
  #zoomIn,
  #zoomOut {
    display: none;
  }
}
