export const notifications = {
  title: 'الإشعارات',
  unread: 'غير مقروء',
  markAllRead: 'تحديد الكل كمقروء',
  dismiss: 'إخفاء الإشعار',
  empty: {
    title: 'لا إشعارات بعد',
    message: 'ستجد هنا الرسائل والعروض وأخبار الإعلانات التي سألت عنها.',
    action: 'تصفّح الإعلانات',
  },
  permission: {
    message: 'التنبيهات متوقفة على هذا الهاتف، وقد يفوتك ردّ.',
    allow: 'تفعيل',
    openSettings: 'الإعدادات',
  },
};
