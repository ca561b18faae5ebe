export const listings = {
  categories: {
    electronics: 'Electronics',
    home: 'Home',
    clothing: 'Clothing',
    books: 'Books',
    toys: 'Toys',
    sports: 'Sports',
    'vehicles-parts': 'Vehicle parts',
    other: 'Other',
  },
  conditions: { new: 'New', 'like-new': 'Like new', good: 'Good', fair: 'Fair' },
  types: { sale: 'For sale', exchange: 'Swap', both: 'Sale or swap' },
  statuses: {
    active: 'Active',
    reserved: 'Reserved',
    completed: 'Completed',
    archived: 'Archived',
  },
  postItem: 'Post an item',
  detail: {
    condition: 'Condition',
    category: 'Category',
    chats: 'Chats about this item',
    distance: '{{distance}} away',
    wants: 'Wants in exchange',
    memberSince: 'Member since {{date}}',
    near: 'Near {{place}}',
    chat: 'Chat with seller',
    openChat: 'Open chat',
    reserved: 'This item is reserved.',
    reservedForYou: 'This item is reserved for you.',
    reservedByYou: 'Reserved, and hidden from Browse.',
    completed: 'This item has found a new home.',
    archived: 'This listing was taken down.',
  },
  unavailable: {
    title: 'No longer available',
    message: 'This item was sold, swapped or taken down.',
    action: 'See what else is nearby',
  },
  mine: {
    title: 'My listings',
    statusLabel: 'Status',
    noChats: 'No chats yet',
    chatCount_one: '{{count}} chat',
    chatCount_other: '{{count}} chats',
    more: 'More options for {{title}}',
    empty: {
      active: {
        title: 'Nothing on your stall yet',
        message: 'Snap a photo of something you no longer use. A neighbour may need it.',
      },
      reserved: {
        title: 'Nothing reserved',
        message: 'Items you are holding for someone wait here.',
      },
      completed: {
        title: 'No deals yet',
        message: 'What you sell or swap is kept here.',
      },
      archived: {
        title: 'Nothing archived',
        message: 'A deleted listing is kept here when it has chats or offers.',
      },
    },
  },
  actions: {
    active: 'Make available',
    reserved: 'Mark reserved',
    completed: 'Mark completed',
  },
  statusSheet: {
    active: {
      title: 'Make this item available?',
      message: 'It goes back in Browse. If it is in an accepted offer, that deal is cancelled.',
      confirm: 'Yes, make it available',
    },
    reserved: {
      title: 'Reserve this item?',
      message: "It's hidden from Browse until you make it available again.",
      question: 'Who is it for?',
      confirm: 'Reserve',
    },
    completed: {
      title: 'Sold or swapped?',
      message: "It leaves Browse for good, and its open offers close. You can't undo this.",
      question: 'Who did it go to?',
      confirm: 'Complete',
    },
    someoneElse: 'Someone else',
  },
  statusChanged: {
    active: 'Back in Browse',
    reserved: 'Marked as reserved',
    completed: 'Marked as completed',
  },
  deleteSheet: {
    title: 'Delete this listing?',
    message:
      "It leaves Browse and you can't bring it back. If it has chats or offers, it moves to Archived so that they stay readable.",
    confirm: 'Delete listing',
    done: 'Listing deleted',
  },
  errors: {
    invalid_status_transition: "This listing's status has changed. Check it, then try again.",
  },
};
