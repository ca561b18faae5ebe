import type { LucideIcon } from 'lucide-react-native';
import Armchair from 'lucide-react-native/icons/armchair';
import Bike from 'lucide-react-native/icons/bike';
import BookOpen from 'lucide-react-native/icons/book-open';
import Car from 'lucide-react-native/icons/car';
import Package from 'lucide-react-native/icons/package';
import Puzzle from 'lucide-react-native/icons/puzzle';
import Shirt from 'lucide-react-native/icons/shirt';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import type { Category } from '@/api/listings';
import type { Option } from '@/components/option';

export const categoryIcons: Record<Category, LucideIcon> = {
  electronics: Smartphone,
  home: Armchair,
  clothing: Shirt,
  books: BookOpen,
  toys: Puzzle,
  sports: Bike,
  'vehicles-parts': Car,
  other: Package,
};

const categories = Object.keys(categoryIcons) as Category[];

/** The goods that circle the icon of an empty list of listings. */
export const GOODS_ICONS = [Armchair, Bike, BookOpen];

export function useCategoryOptions(): Option<Category>[] {
  const { t } = useTranslation('listings');
  return categories.map((value) => ({
    value,
    label: t(`categories.${value}`),
    icon: categoryIcons[value],
  }));
}
