import { lazy } from '@/features/lazy';

export default lazy('BarcodesScreen');
