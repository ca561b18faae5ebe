export const reviews = {
  rating: 'التقييم',
  starCount_zero: 'بلا نجوم',
  starCount_one: 'نجمة واحدة',
  starCount_two: 'نجمتان',
  starCount_few: '{{count}} نجوم',
  starCount_many: '{{count}} نجمة',
  starCount_other: '{{count}} نجمة',
  ratingNames: {
    bad: 'سيئة',
    poor: 'دون المتوقع',
    okay: 'مقبولة',
    good: 'جيدة',
    excellent: 'ممتازة',
  },
  complete: {
    title: 'حان دورك لإتمام المقايضة',
    message: 'بعد أن تسلّم ما عندك، أكّد إتمام الصفقة.',
  },
  confirm: {
    title: 'هل استلمت «{{title}}» من {{name}}؟',
    message: 'أكّد الصفقة ليقيّم كلٌّ منكما الآخر.',
    yes: 'نعم، استلمت',
    no: 'لا',
  },
  deny: {
    title: 'لم تتم هذه الصفقة؟',
    message: 'لن تُحسب لأيٍّ منكما، ولن يتمكن أحدكما من تقييم الآخر.',
    confirm: 'لم تتم الصفقة',
  },
  waiting: {
    title: 'بانتظار تأكيد {{name}}',
    message: 'بعد تأكيد الصفقة يمكن لكلٍّ منكما تقييم الآخر.',
  },
  review: {
    title: 'كيف كانت صفقتك مع {{name}}؟',
    description: 'يظهر تقييمك في الملف الشخصي للعضو، ولا يمكن تعديله.',
    text: 'تعليق (اختياري)',
    placeholder: 'مثل الالتزام بالموعد ومطابقة الوصف',
    tooLong: 'الحد الأقصى لعدد الأحرف {{maxLength}}.',
    send: 'نشر التقييم',
    sent: 'شكرًا لك! نُشر تقييمك.',
  },
  errors: {
    deal_already_answered: 'سبق أن أجبت عن هذا السؤال.',
    deal_already_reviewed: 'سبق أن قيّمت هذه الصفقة.',
    deal_not_confirmed: 'لا يمكن التقييم قبل تأكيد الصفقة.',
  },
};
