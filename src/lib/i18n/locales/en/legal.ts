export const legal = {
  contact: { title: 'Contact us', noMailApp: 'No mail app opened. Write to {{email}}.' },
  rules: {
    title: 'Community rules',
    introduction: 'Basta works because neighbours can trust each other. These rules keep it so.',
    honesty: {
      title: 'Describe things honestly',
      body: 'List only what you own. Use your own photos, a real price, and mention any faults.',
    },
    prohibited: {
      title: "Some things aren't allowed",
      body: 'No weapons, drugs, medicines, animals, adult content, stolen or counterfeit goods, or anything illegal where you live.',
    },
    respect: {
      title: 'Be a good neighbour',
      body: "We don't tolerate harassment, hate, threats, scams or spam. Don't share anyone's personal details.",
    },
    deals: {
      title: 'Keep your word',
      body: "Turn up when you said you would, and say so if you can't. Mark a listing reserved or completed when it is.",
    },
    safety: {
      title: 'Meet safely',
      body: 'Choose a public place, and check the item before you pay. Basta handles no payments and never asks for your password or a code.',
    },
    reports: {
      title: 'Tell us when something is wrong',
      body: 'You can report a listing, message or member, and block anyone. Moderators remove what breaks these rules and may suspend the account.',
    },
  },
  privacy: {
    title: 'Privacy',
    introduction: 'Basta keeps what it needs to connect you with neighbours, and shows no ads.',
    stored: {
      title: 'What we keep',
      body: 'Your name, e-mail, home location and settings, a notification token for your device, and what you post, send or save. Your password is stored only as a hash.',
    },
    visible: {
      title: 'What other members see',
      body: 'Your name, photo, listings, reviews and when you joined. They never see your e-mail or your home location.',
    },
    location: {
      title: 'Your exact spot stays yours',
      body: 'A listing shows an area of about 500 m, and photos lose their location data. An exact point reaches someone only when you send them a pin.',
    },
    chats: {
      title: 'Chats',
      body: "Messages are stored on our server and aren't end-to-end encrypted. A moderator sees a message only when someone in the chat reports it.",
    },
    services: {
      title: 'Other companies',
      body: 'Google Maps draws the map. If the app crashes, Firebase Crashlytics gets a technical report without your name or e-mail.',
    },
    deletion: {
      title: 'Deleting your account',
      body: 'You can do it any time in Profile. Your name, e-mail, locations and photos are erased, and text you sent stays as "Deleted member". Reported content is kept for 90 days after the report is closed.',
    },
  },
  about: {
    title: 'About Basta',
    version: 'Version {{version}}',
    description: 'A basta is a neighbourhood street stall. This one is yours, to sell and swap.',
    linkFailed: "Couldn't open the link.",
    creditsTitle: 'Credits',
    credits: {
      places: { title: 'Place names', source: 'Adapted from GeoNames, CC BY 4.0' },
      countries: { title: 'Countries and currencies', source: 'Unicode CLDR' },
      maps: { title: 'Maps', source: 'Google Maps' },
      icons: { title: 'Icons', source: 'Lucide, ISC License' },
      fonts: {
        title: 'Fonts',
        source: 'Plus Jakarta Sans, Instrument Sans and IBM Plex Sans Arabic, Open Font License',
      },
    },
  },
};
