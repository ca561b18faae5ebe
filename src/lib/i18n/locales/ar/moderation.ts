export const moderation = {
  title: 'البلاغات',
  sections: { open: 'المفتوحة', closed: 'المغلقة', suspended: 'الموقوفون', log: 'السجل' },
  empty: {
    open: { title: 'لا بلاغات مفتوحة', message: 'حين يبلّغ أحد الأعضاء عن شيء ستجده هنا.' },
    closed: { title: 'لا بلاغات مغلقة', message: 'تنتقل البلاغات إلى هنا بعد معالجتها.' },
    suspended: { title: 'لا أعضاء موقوفون', message: 'يمكنك إيقاف عضو من صفحة البلاغ.' },
    log: { title: 'لا إجراءات بعد', message: 'يُسجَّل هنا كل ما يقوم به المشرفون.' },
  },
  statuses: { open: 'مفتوح', dismissed: 'أُغلق دون إجراء', actioned: 'اتُّخذ إجراء' },
  contentKinds: {
    listing: 'إعلان',
    message: 'رسالة',
    user: 'ملف شخصي',
    text: 'رسالة',
    photo: 'صورة',
    location: 'موقع مُرسَل',
    offer: 'عرض',
  },
  report: {
    title: 'البلاغ',
    reportedBy: 'بلاغ من {{name}}',
    memberSince: 'العضو المبلَّغ عنه، منذ {{date}}',
    noActions: 'لم يبقَ أي إجراء على هذا البلاغ.',
  },
  snapshot: {
    titles: {
      listing: 'الإعلان وقت الإبلاغ',
      message: 'الرسالة وقت الإبلاغ',
      user: 'الملف الشخصي وقت الإبلاغ',
    },
    expired: 'حُذفت النسخة بعد تسعين يومًا من إغلاق البلاغ.',
  },
  actions: {
    dismiss: {
      label: 'إغلاق دون إجراء',
      title: 'إغلاق البلاغ دون إجراء؟',
      message: 'سيبقى المحتوى كما هو، ولن يصل إشعار إلى أحد.',
      confirm: 'إغلاق البلاغ',
      done: 'أُغلق البلاغ',
    },
    remove: {
      listing: {
        label: 'إزالة الإعلان',
        title: 'إزالة هذا الإعلان؟',
        message: 'سيختفي عند الجميع وسنُبلغ صاحبه. لا يمكن التراجع عن ذلك.',
        confirm: 'إزالة',
        done: 'أُزيل الإعلان',
      },
      message: {
        label: 'إزالة الرسالة',
        title: 'إزالة هذه الرسالة؟',
        message: 'ستختفي عند الطرفين وسنُبلغ مرسلها. لا يمكن التراجع عن ذلك.',
        confirm: 'إزالة',
        done: 'أُزيلت الرسالة',
      },
      user: {
        label: 'إزالة الصورة',
        title: 'إزالة الصورة الشخصية؟',
        message: 'ستُزال صورة العضو الحالية وسنُبلغه بذلك. لا يمكن التراجع عن ذلك.',
        confirm: 'إزالة',
        done: 'أُزيلت الصورة الشخصية',
      },
    },
    'suspend-member': {
      label: 'إيقاف العضو',
      title: 'إيقاف {{name}}؟',
      message:
        'سيُسجَّل خروج العضو ونُبلغه بالبريد الإلكتروني، وستُخفى إعلاناته وتُلغى عروضه المفتوحة. يمكنك رفع الإيقاف لاحقًا.',
      confirm: 'إيقاف',
      done: 'تم إيقاف العضو',
    },
    lift: {
      label: 'رفع الإيقاف',
      title: 'رفع الإيقاف عن {{name}}؟',
      message: 'سيتمكن العضو من تسجيل الدخول، وستعود إعلاناته للظهور.',
      confirm: 'تأكيد رفع الإيقاف',
      done: 'رُفع الإيقاف',
    },
  },
  auditActions: {
    report_dismissed: 'أُغلق البلاغ دون إجراء',
    content_removed: 'أُزيل المحتوى',
    member_suspended: 'أُوقف العضو',
    suspension_lifted: 'رُفع الإيقاف',
    moderator_granted: 'مُنحت صلاحية الإشراف',
    moderator_revoked: 'سُحبت صلاحية الإشراف',
  },
  log: { byModerator: 'بقرار من {{name}}', byOperator: 'بقرار من مشغّل الخدمة' },
  errors: {
    already_handled: 'سبق أن اتُّخذ هذا الإجراء.',
    member_is_moderator: 'لا يمكن إيقاف مشرف. اطلب من مشغّل الخدمة سحب صلاحيته أولًا.',
  },
};
