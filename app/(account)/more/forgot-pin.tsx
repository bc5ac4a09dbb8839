export { ForgotPinScreen as default } from '@/presentation/pin/forgot-pin-screen';
