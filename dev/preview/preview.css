.workbench {
  display: flex;
  flex: 1;
  gap: 40px;
  align-items: center;
  justify-content: center;
  padding: 16px 24px;
  background: #eef1f4;
}

.phone {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 80px);
  border: solid #111a32;
  border-width: 24px 10px;
  border-radius: 32px;
  background: white;
  box-shadow: 0 24px 60px rgb(17 26 50 / 25%);
}

.panel {
  flex: 0 1 680px;
  max-height: 100%;
  overflow-y: auto;
}

.groups {
  margin-top: 16px;
  columns: 300px;
}

.controls {
  color: #111a32;
  font:
    14px/1.4 system-ui,
    sans-serif;
}

.controls :is(h1, h2, p) {
  margin: 0;
}

.controls fieldset {
  display: grid;
  gap: 8px;
  margin: 0 0 14px;
  padding: 14px;
  border: 0;
  border-radius: 14px;
  background: white;
  break-inside: avoid;
}

.controls legend {
  float: left;
  padding: 0;
  font-weight: 700;
}

.controls :is(button, select) {
  padding: 7px 12px;
  border: 1px solid #d3dae3;
  border-radius: 10px;
  background: white;
  color: #111a32;
  font: inherit;
  cursor: pointer;
}

.controls button[aria-pressed="true"] {
  border-color: #047570;
  background: #047570;
  color: white;
}

.controls output:empty {
  display: none;
}

.row {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.setting {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.system-screen {
  position: fixed;
  inset: 0;
  z-index: 10000;
  display: flex;
  flex-direction: column;
  gap: 14px;
  justify-content: center;
  padding: 24px;
  background: #eef1f4;
}

.lock-screen {
  background: #111a32;
  color: white;
  text-align: center;
}

.sms {
  padding: 14px;
  border-radius: 18px 18px 4px;
  background: #cfe3ff;
  font-size: 16px;
}

.system-banners {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 10000;
  pointer-events: none;
}

.notification {
  display: grid;
  text-align: left;
}

.system-banners .notification {
  position: absolute;
  inset: 0 0 auto;
  width: 100%;
  box-sizing: border-box;
  margin: 0;
  padding: 12px 16px;
  border: 0;
  border-radius: 18px;
  background: white;
  box-shadow: 0 8px 24px rgb(17 26 50 / 30%);
  font:
    14px/1.4 system-ui,
    sans-serif;
  visibility: hidden;
  pointer-events: auto;
  animation: show-banner 6s;
}

@keyframes show-banner {
  from,
  to {
    visibility: visible;
  }
}

.camera-scene,
.lesson-video {
  position: absolute;
  width: 100%;
  height: 100%;
}

.camera-scene {
  object-fit: cover;
  filter: brightness(0.88);
}

.camera-scene.torch {
  filter: brightness(1.05);
}

.package {
  display: grid;
  place-items: center;
  background: linear-gradient(150deg, #b08a5c, #75552f);
}

.package-label {
  display: grid;
  gap: 8px;
  padding: 16px 16px 10px;
  border-radius: 6px;
  background: white;
  font:
    600 12px system-ui,
    sans-serif;
  text-align: center;
  cursor: pointer;
  rotate: -3deg;
}
