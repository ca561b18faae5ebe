export const reviews = {
  rating: 'Rating',
  starCount_one: '{{count}} star',
  starCount_other: '{{count}} stars',
  ratingNames: {
    bad: 'Bad',
    poor: 'Not great',
    okay: 'Okay',
    good: 'Good',
    excellent: 'Excellent',
  },
  complete: {
    title: 'Your turn to finish the swap',
    message: 'Mark your side completed after the handover.',
  },
  confirm: {
    title: 'Did you get {{title}} from {{name}}?',
    message: 'Confirm the deal so that you can review each other.',
    yes: 'Yes, I did',
    no: 'No',
  },
  deny: {
    title: "This deal didn't happen?",
    message: "It won't count on either profile, and neither of you can leave a review.",
    confirm: "It didn't happen",
  },
  waiting: {
    title: 'Waiting for {{name}} to confirm',
    message: 'You can review each other once the deal is confirmed.',
  },
  review: {
    title: 'How was your deal with {{name}}?',
    description: "Your review appears on their profile and can't be edited.",
    text: 'Comment (optional)',
    placeholder: 'On time? As described?',
    tooLong: 'Use at most {{maxLength}} characters.',
    send: 'Post review',
    sent: 'Thanks! Your review is posted.',
  },
  errors: {
    deal_already_answered: 'You have already answered this.',
    deal_already_reviewed: 'You have already reviewed this deal.',
    deal_not_confirmed: "You can't review this deal until it is confirmed.",
  },
};
