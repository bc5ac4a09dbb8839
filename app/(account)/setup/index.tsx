export { OutletStep as default } from '@/presentation/setup/outlet-step';
