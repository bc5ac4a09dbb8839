export { SignInScreen as default } from '@/presentation/auth/sign-in-screen';
