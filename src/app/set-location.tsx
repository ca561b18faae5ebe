export { SetLocationScreen as default } from '@/features/location/SetLocationScreen';
