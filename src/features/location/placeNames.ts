import type { Place } from '@/api/places';
import { getLanguage } from '@/lib/i18n';

export function getPlaceName(place: Place): string {
  return getLanguage() === 'ar' ? place.nameAr : place.name;
}

export function getCountryName(place: Place): string {
  return getLanguage() === 'ar' ? place.countryNameAr : place.countryName;
}
