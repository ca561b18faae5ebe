export const members = {
  title: 'Member',
  memberSince: 'Member since {{date}}',
  unrated: 'New',
  noRating: 'No rating yet',
  reviewCount_one: '{{count}} review',
  reviewCount_other: '{{count}} reviews',
  completedDeals: 'Completed deals',
  activeListings: 'Active listings',
  section: 'Show',
  sections: { listings: 'Listings', reviews: 'Reviews' },
  empty: {
    listings: { title: 'Nothing on the stall', message: 'There are no active listings right now.' },
    reviews: {
      title: 'No reviews yet',
      message: 'Members can review each other only after a deal that both agreed to.',
    },
  },
  unavailable: {
    title: "This profile isn't available",
    message: 'The member may have left Basta, or one of you has blocked the other.',
    action: 'Go back',
  },
  errors: { profile_unavailable: "This profile isn't available." },
};
