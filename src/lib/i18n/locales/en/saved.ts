export const saved = {
  title: 'Saved',
  browse: 'Browse nearby',
  favorites: {
    title: 'Favourites',
    add: 'Add to favourites',
    remove: 'Remove from favourites',
    emptyTitle: 'No favourites yet',
    emptyMessage: 'Tap the heart on anything you like. It stays here while it is available.',
  },
  searches: {
    title: 'Searches',
    save: 'Save search',
    saved: 'Search saved',
    savedToast: "We'll tell you when something new fits",
    maxPrice: 'Up to {{price}}',
    hint: "We'll tell you when something new fits within your radius, at most once an hour for each search.",
    delete: 'Delete search: {{title}}',
    deleteTitle: 'Delete this search?',
    deleteMessage: "You'll stop getting notifications for “{{title}}”.",
    emptyTitle: 'No saved searches',
    emptyMessage: 'Search in Browse and tap “Save search” to hear when a neighbour posts it.',
  },
  errors: {
    favorite_limit_reached: 'Your favourites are full. Remove one to add another.',
    saved_search_limit_reached: 'Your saved searches are full. Delete one to save another.',
    search_without_words: 'Add a word or a number to save this search.',
  },
};
