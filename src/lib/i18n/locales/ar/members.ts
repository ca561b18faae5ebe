export const members = {
  title: 'ملف العضو',
  memberSince: 'في بسطة منذ {{date}}',
  unrated: 'جديد',
  noRating: 'لا تقييم بعد',
  reviewCount_zero: 'لا تقييمات',
  reviewCount_one: 'تقييم واحد',
  reviewCount_two: 'تقييمان',
  reviewCount_few: '{{count}} تقييمات',
  reviewCount_many: '{{count}} تقييمًا',
  reviewCount_other: '{{count}} تقييم',
  completedDeals: 'صفقات مكتملة',
  activeListings: 'إعلانات معروضة',
  section: 'القسم',
  sections: { listings: 'الإعلانات', reviews: 'التقييمات' },
  empty: {
    listings: { title: 'البسطة فارغة', message: 'لا إعلانات معروضة حاليًا.' },
    reviews: {
      title: 'لا تقييمات بعد',
      message: 'لا يقيّم الأعضاء بعضهم إلا بعد صفقة اتفق عليها الطرفان.',
    },
  },
  unavailable: {
    title: 'هذا الملف غير متاح',
    message: 'ربما غادر العضو بسطة، أو حظر أحدكما الآخر.',
    action: 'رجوع',
  },
  errors: { profile_unavailable: 'هذا الملف غير متاح.' },
};
