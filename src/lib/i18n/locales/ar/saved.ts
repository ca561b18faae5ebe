export const saved = {
  title: 'المحفوظات',
  browse: 'تصفّح ما حولك',
  favorites: {
    title: 'المفضّلة',
    add: 'أضف إلى المفضّلة',
    remove: 'أزل من المفضّلة',
    emptyTitle: 'مفضّلتك فارغة',
    emptyMessage: 'اضغط على القلب فوق أي غرض يعجبك، وستجده هنا ما دام متاحًا.',
  },
  searches: {
    title: 'عمليات البحث',
    save: 'احفظ البحث',
    saved: 'البحث محفوظ',
    savedToast: 'سنخبرك حين يُنشر ما يناسب بحثك',
    maxPrice: 'حتى {{price}}',
    hint: 'سنخبرك حين يُنشر ضمن نطاقك ما يناسبك، مرة في الساعة على الأكثر لكل بحث.',
    delete: 'حذف البحث: {{title}}',
    deleteTitle: 'هل تريد حذف هذا البحث؟',
    deleteMessage: 'لن تصلك تنبيهات عن «{{title}}» بعد الآن.',
    emptyTitle: 'لم تحفظ أي بحث',
    emptyMessage: 'ابحث عمّا تريد واضغط «احفظ البحث»، لنخبرك حين يعرضه أحد جيرانك.',
  },
  errors: {
    favorite_limit_reached: 'امتلأت مفضّلتك. أزل غرضًا لتضيف غيره.',
    saved_search_limit_reached: 'وصلت إلى الحد الأقصى. احذف بحثًا لتحفظ غيره.',
    search_without_words: 'أضف كلمة أو رقمًا لتحفظ هذا البحث.',
  },
};
