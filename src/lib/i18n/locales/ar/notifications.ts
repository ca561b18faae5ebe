export const notifications = {
  title: 'الإشعارات',
  unread: 'غير مقروء',
  markAllRead: 'تمّت قراءة الكل',
  dismiss: 'إخفاء الإشعار',
  empty: {
    title: 'لا إشعارات بعد',
    message: 'ستجد هنا الرسائل والعروض وأخبار الإعلانات التي سألت عنها.',
    action: 'تصفّح الإعلانات',
  },
  permission: {
    message: 'الإشعارات متوقفة على هذا الهاتف، وقد يفوتك ردّ.',
    allow: 'تفعيل',
    openSettings: 'الإعدادات',
  },
};
