export { NewListingScreen as default } from '@/features/listing-editor/NewListingScreen';
