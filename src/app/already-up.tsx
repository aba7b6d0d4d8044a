export { AlreadyUpScreen as default } from '@/features/tasks/already-up-screen';
