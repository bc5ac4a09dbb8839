export { BillReviewScreen as default } from '@/presentation/billing/bill-review-screen';
