export const shell = {
  crash: {
    title: 'حدث خطأ غير متوقع',
    message: 'واجه التطبيق مشكلة، لكن إعلاناتك ومحادثاتك محفوظة.',
  },
  notFound: {
    title: 'لم نجد هذه الصفحة',
    message: 'قد يكون الرابط قديمًا أو ناقصًا.',
    action: 'العودة إلى بسطة',
  },
  notificationChannel: 'الرسائل وتحديثات الإعلانات',
};
