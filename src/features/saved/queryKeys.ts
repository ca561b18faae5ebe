export const savedKeys = {
  favorites: ['saved', 'favorites'] as const,
  favoriteIds: ['saved', 'favorites', 'ids'] as const,
  favoriteList: ['saved', 'favorites', 'list'] as const,
  searches: ['saved', 'searches'] as const,
};
