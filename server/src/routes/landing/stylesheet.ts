/** The colours and type follow the app's design tokens. */
export const STYLESHEET = `
@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url(inter.woff2) format('woff2');
}
* { box-sizing: border-box; margin: 0; }
html { background: #000009; color-scheme: dark; }
body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  overflow-x: clip;
  background: linear-gradient(#2a0a55, #000009 520px);
  color: #fff;
  font: 15px/22px Inter, system-ui, sans-serif;
  text-align: center;
  overflow-wrap: anywhere;
}
a { color: inherit; text-decoration: none; transition: transform 0.15s; }
a:active { transform: scale(0.97); }
a:focus-visible { outline: 2px solid #fff; outline-offset: 3px; }
main {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 12px;
  width: min(100%, 480px);
  margin: auto;
  padding: 0 16px;
}
.wordmark { z-index: 1; padding: 20px 0 4px; font-size: 20px; font-weight: 800; letter-spacing: -0.4px; }
.hero { position: relative; display: grid; justify-items: center; width: 100%; padding: 56px 0 10px; }
.watermark {
  position: absolute;
  top: 0;
  color: rgb(255 255 255 / 10%);
  font-size: min(20vw, 92px);
  font-weight: 800;
  letter-spacing: -0.03em;
  line-height: 84px;
  text-transform: uppercase;
  white-space: nowrap;
}
.poster, .glow { width: clamp(150px, 26vh, 240px); aspect-ratio: 2 / 3; object-fit: cover; }
.poster {
  position: relative;
  border-radius: 20px;
  background-color: #191722;
  box-shadow: 0 0 0 1px rgb(255 255 255 / 10%), 0 24px 48px rgb(0 0 9 / 60%);
}
.glow { position: absolute; top: 56px; opacity: 0.45; filter: blur(48px) saturate(1.6); transform: scale(1.25, 1); }
.sunset {
  background:
    radial-gradient(90% 30% at 15% 100%, #12041f 99%, transparent),
    radial-gradient(100% 42% at 90% 100%, #2f0b45 99%, transparent),
    radial-gradient(110% 42% at 10% 92%, #5b1a66 99%, transparent),
    radial-gradient(26% 17.3% at 55% 52%, #ffe3b0 98%, transparent),
    linear-gradient(#1d0645, #9333ea 35%, #ff5e87 58%, #ffb547 72%);
}
h1 { position: relative; font-size: 28px; font-weight: 800; line-height: 34px; letter-spacing: -0.6px; text-wrap: balance; }
.facts, .caption { color: rgb(255 255 255 / 64%); text-wrap: balance; }
.facts { margin-top: -6px; }
.caption { margin-top: 4px; font-size: 13px; }
.synopsis, .stores .pill {
  border: 1px solid rgb(255 255 255 / 10%);
  border-bottom: 0;
  background: rgb(255 255 255 / 8%);
}
.synopsis { width: 100%; margin-top: 4px; padding: 16px; border-radius: 20px; text-align: start; }
.services, .stores { display: flex; flex-wrap: wrap; justify-content: center; align-items: center; gap: 8px; padding: 0; list-style: none; }
.pill { display: block; padding: 5px 14px; border-radius: 999px; font-size: 13px; font-weight: 600; }
a.pill { padding: 11px 18px; }
.netflix { background: #b9101a; }
.prime { background: #0767b3; }
.disney { background: #1642bc; }
.hbo { background: #43299b; }
.hulu { background: #0b7a48; }
.apple { background: #48484f; }
.paramount { background: #0052d6; }
.peacock { background: #7a6200; }
.crunchyroll { background: #b04a00; }
.starz { background: #0a5c63; }
footer {
  position: sticky;
  bottom: 0;
  padding: 20px 16px max(20px, env(safe-area-inset-bottom));
  background: linear-gradient(transparent, #000009 45%);
}
.button {
  display: block;
  max-width: 448px;
  margin: auto;
  padding: 17px 24px;
  border-radius: 999px;
  background: linear-gradient(90deg, #9333ea, #d92662);
  font-size: 17px;
  font-weight: 600;
}
`;
