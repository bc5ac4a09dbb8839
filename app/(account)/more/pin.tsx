export { ChangePinScreen as default } from '@/presentation/pin/change-pin-screen';
