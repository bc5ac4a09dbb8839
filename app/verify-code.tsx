export { VerifyCodeScreen as default } from '@/presentation/auth/verify-code-screen';
