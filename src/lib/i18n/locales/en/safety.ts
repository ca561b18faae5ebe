export const safety = {
  report: {
    titles: { listing: 'Report listing', message: 'Report message', user: 'Report member' },
    note: "A moderator will take a look. The member isn't told who reported them.",
    messageNote:
      "A moderator will see this message only, not the rest of your chat. The member isn't told who reported them.",
    reason: "What's wrong?",
    reasonRequired: 'Choose a reason.',
    details: 'Anything to add? (optional)',
    detailsTooLong: 'Use at most {{maxLength}} characters.',
    submit: 'Send report',
    done: 'Report sent. Thank you.',
  },
  reasons: {
    scam: 'Scam or fraud',
    prohibited: 'Prohibited or stolen goods',
    offensive: 'Harassment or offensive content',
    spam: 'Spam or misleading',
    other: 'Something else',
  },
  block: {
    action: 'Block {{name}}',
    title: 'Block {{name}}?',
    message:
      "You won't be able to message each other or see each other's listings, and open offers between you are cancelled. You can unblock them from your profile.",
    confirm: 'Block',
    done: 'You blocked {{name}}',
  },
  unblock: { action: 'Unblock {{name}}', confirm: 'Unblock', done: 'You unblocked {{name}}' },
  blocked: {
    title: 'Blocked members',
    emptyTitle: "You haven't blocked anyone",
    emptyMessage: 'If someone bothers you, block them from the menu of a chat or a listing.',
  },
  errors: { report_limit_reached: 'You can send 30 reports an hour. Try again later.' },
};
