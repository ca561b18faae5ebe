export const saved = {
  title: 'المحفوظات',
  browse: 'تصفّح ما حولك',
  favorites: {
    title: 'المفضّلة',
    add: 'إضافة إلى المفضّلة',
    remove: 'إزالة من المفضّلة',
    emptyTitle: 'مفضّلتك فارغة',
    emptyMessage: 'اضغط على القلب فوق أي غرض يعجبك، وستجده هنا ما دام متوفرًا.',
  },
  searches: {
    title: 'عمليات البحث',
    save: 'حفظ البحث',
    saved: 'البحث محفوظ',
    savedToast: 'سنخبرك حين يُنشر ما يناسب بحثك',
    maxPrice: 'حتى {{price}}',
    hint: 'سنخبرك حين يُنشر ضمن نطاقك ما يناسبك، مرة في الساعة على الأكثر لكل بحث.',
    delete: 'حذف البحث: {{title}}',
    deleteTitle: 'حذف هذا البحث؟',
    deleteMessage: 'لن تصلك إشعارات عن «{{title}}» بعد الآن.',
    emptyTitle: 'لا عمليات بحث محفوظة',
    emptyMessage: 'ابحث عمّا تريد واضغط «حفظ البحث»، لنخبرك حين ينشره أحد جيرانك.',
  },
  errors: {
    favorite_limit_reached: 'امتلأت مفضّلتك. أزل غرضًا لتضيف غيره.',
    saved_search_limit_reached: 'وصلت إلى الحد الأقصى. احذف بحثًا لتحفظ غيره.',
    search_without_words: 'أضف كلمة أو رقمًا لتحفظ هذا البحث.',
  },
};
