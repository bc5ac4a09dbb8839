export const PANEL_WIDTH = 380;

export const TOOLS_STYLES = `
.tools-page { display: flex; width: 100%; height: 100%; color-scheme: light dark; color: CanvasText;
  background: light-dark(#efeee8, #252922); font: 14px/1.45 system-ui, sans-serif; }
.tools-page main { position: relative; flex: 1; overflow: hidden; }
.tools-page iframe { position: absolute; top: 50%; left: 50%; border: 10px solid #0b0c0a; border-radius: 28px; }
.tools-page aside { box-sizing: border-box; width: ${PANEL_WIDTH}px; padding: 20px; overflow-y: auto;
  background: light-dark(#ffffff, #131512); }
.tools-page h1 { margin: 0 0 12px; font-size: 18px; }
.tools-page h2 { margin: 0 0 8px; font-size: 14px; }
.tools-page section { margin-top: 16px; padding-top: 14px; border-top: 1px solid light-dark(#dad9d1, #383c34); }
.tools-page label { display: flex; align-items: center; justify-content: space-between; gap: 12px; min-height: 32px; }
.tools-page p { margin: 4px 0; }
.tools-page :is(button, select, input) { padding: 4px 8px; font: inherit; accent-color: #17543a; }
.tools-page button { margin: 4px 6px 0 0; cursor: pointer; }
.tools-page pre { margin: 6px 0; padding: 8px; border-radius: 6px; background: light-dark(#f7f6f2, #1b1e19);
  font-size: 12px; white-space: pre-wrap; overflow-wrap: anywhere; }
.tools-page img { max-width: 100%; }
`;
