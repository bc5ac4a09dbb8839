export { PinGate } from './pin-gate';
export { PinPromptHost } from './pin-prompt-host';
export { PinResetBanner } from './pin-reset-banner';
export { useAreaLock } from './use-area-lock';
export { useAreaUnlock } from './use-area-unlock';
export { usePinPrompt } from './use-pin-prompt';
export { useVerificationTimeout } from './use-verification-timeout';
