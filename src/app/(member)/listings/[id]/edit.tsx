export { EditListingScreen as default } from '@/features/listing-editor/EditListingScreen';
