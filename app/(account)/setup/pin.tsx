export { PinStep as default } from '@/presentation/setup/pin-step';
