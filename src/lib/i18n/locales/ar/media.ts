export const media = {
  addPhoto: 'إضافة صورة',
  addPhotos: 'إضافة صور',
  takePhoto: 'التقاط صورة',
  chooseFromGallery: 'اختيار من المعرض',
  pickerFailed: 'تعذّرت إضافة الصورة. حاول مجددًا.',
  unreadable: 'تعذّر فتح هذه الصورة. جرّب صورة أخرى.',
  tooMany: 'أضفنا {{maxCount}} فقط من الصور، فلا مكان للبقية.',
  camera: {
    denied: 'تحتاج بسطة إلى الكاميرا لالتقاط صورة. اسمح باستخدامها أو اختر من المعرض.',
    blockedTitle: 'اسمح باستخدام الكاميرا',
    blockedMessage: 'إذن الكاميرا غير مفعّل لبسطة. فعّله من الإعدادات، أو اختر صورة من المعرض.',
    openSettings: 'فتح الإعدادات',
  },
  errors: {
    image_unsupported: 'صيغة هذا الملف غير مدعومة. اختر صورة JPEG أو PNG أو WebP.',
    image_corrupt: 'هذه الصورة تالفة. جرّب صورة أخرى.',
    image_too_many_pixels: 'دقّة الصورة تتجاوز خمسين ميغابكسل. اختر صورة أصغر.',
    upload_limit_reached: 'وصلت إلى الحد اليومي وهو ٣٠٠ صورة. حاول غدًا.',
    upload_not_found: 'هذه الصورة لم تعد متاحة. أضفها من جديد.',
  },
};
