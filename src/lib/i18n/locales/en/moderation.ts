export const moderation = {
  title: 'Reports',
  sections: { open: 'Open', closed: 'Closed', suspended: 'Suspended', log: 'Log' },
  empty: {
    open: {
      title: 'No open reports',
      message: 'When a member reports something, it will be here.',
    },
    closed: { title: 'No closed reports', message: 'Reports move here once they are handled.' },
    suspended: { title: 'Nobody is suspended', message: 'You can suspend a member from a report.' },
    log: { title: 'No actions yet', message: 'Everything that moderators do is recorded here.' },
  },
  statuses: { open: 'Open', dismissed: 'Dismissed', actioned: 'Action taken' },
  contentKinds: {
    listing: 'Listing',
    message: 'Message',
    user: 'Profile',
    text: 'Message',
    photo: 'Photo',
    location: 'Shared location',
    offer: 'Offer',
  },
  report: {
    title: 'Report',
    reportedBy: 'Reported by {{name}}',
    memberSince: 'Reported member, joined {{date}}',
    noActions: 'There is nothing more to do on this report.',
  },
  snapshot: {
    titles: {
      listing: 'The listing, as reported',
      message: 'The message, as reported',
      user: 'The profile, as reported',
    },
    expired: 'The copy was deleted 90 days after the report was closed.',
  },
  actions: {
    dismiss: {
      label: 'Dismiss report',
      title: 'Dismiss this report?',
      message: 'The content stays, and nobody is notified.',
      confirm: 'Dismiss',
      done: 'Report dismissed',
    },
    remove: {
      listing: {
        label: 'Remove listing',
        title: 'Remove this listing?',
        message: "It disappears for everyone and its owner is notified. This can't be undone.",
        confirm: 'Remove',
        done: 'Listing removed',
      },
      message: {
        label: 'Remove message',
        title: 'Remove this message?',
        message: "It disappears for both members and its sender is notified. This can't be undone.",
        confirm: 'Remove',
        done: 'Message removed',
      },
      user: {
        label: 'Remove photo',
        title: 'Remove this profile photo?',
        message:
          "The member's current photo is removed and they are notified. This can't be undone.",
        confirm: 'Remove',
        done: 'Profile photo removed',
      },
    },
    'suspend-member': {
      label: 'Suspend member',
      title: 'Suspend {{name}}?',
      message:
        'They are signed out and told by e-mail. Their listings are hidden and their open offers are cancelled. You can lift the suspension later.',
      confirm: 'Suspend',
      done: 'Member suspended',
    },
    lift: {
      label: 'Lift',
      title: 'Lift the suspension of {{name}}?',
      message: 'They can sign in again, and their listings reappear.',
      confirm: 'Lift suspension',
      done: 'Suspension lifted',
    },
  },
  auditActions: {
    report_dismissed: 'Report dismissed',
    content_removed: 'Content removed',
    member_suspended: 'Member suspended',
    suspension_lifted: 'Suspension lifted',
    moderator_granted: 'Made a moderator',
    moderator_revoked: 'No longer a moderator',
  },
  log: { byModerator: 'by {{name}}', byOperator: 'by the operator' },
  errors: {
    already_handled: 'This has already been handled.',
    member_is_moderator:
      "A moderator can't be suspended. Ask the operator to remove their role first.",
  },
};
