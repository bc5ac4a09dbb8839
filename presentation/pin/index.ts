export { PinGate } from './pin-gate';
export { PinPromptHost } from './pin-prompt-host';
export { PinResetBanner } from './pin-reset-banner';
export { useAreaUnlock } from './use-area-unlock';
export { usePinPrompt } from './use-pin-prompt';
