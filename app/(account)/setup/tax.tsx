export { TaxStep as default } from '@/presentation/setup/tax-step';
