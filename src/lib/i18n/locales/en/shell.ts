export const shell = {
  crash: {
    title: 'Something went wrong',
    message: 'Basta ran into a problem. Your listings and chats are safe.',
  },
  notFound: {
    title: "We can't find that page",
    message: 'The link may be old or incomplete.',
    action: 'Back to Basta',
  },
  notificationChannel: 'Messages and listing updates',
};
