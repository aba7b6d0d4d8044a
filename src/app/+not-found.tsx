export { NotFoundScreen as default } from '@/features/fallbacks/not-found-screen';
