export const matches = {
  title: 'Swap matches',
  mutualIntro: 'People nearby who want something of yours and have something you asked for.',
  oneWayTitle: 'They have what you want',
  oneWayIntro: 'They asked for something else, but your offer may still tempt them.',
  theirWants: 'Wants: {{wants}}',
  yourWants: 'You asked for: {{wants}}',
  offer: 'Offer this swap',
  banner: {
    title_one: '{{count}} swap match nearby',
    title_other: '{{count}} swap matches nearby',
    mutual: 'They want what you have.',
    oneWay: 'They have what you want.',
  },
  empty: {
    title: 'No matches yet',
    message:
      "Post something to swap and say what you'd like for it. We'll tell you when a neighbour is a match.",
  },
};
