export const about = {
  links: { Terms: 'Terms', Privacy: 'Privacy', Contact: 'Contact' },
  titles: { Terms: 'The terms in brief', Privacy: 'Privacy notice', Contact: 'Contact the clinic' },
  contact: { call: 'Call us', write: 'E-mail us', cannotOpen: 'No app on this device can do that.' },
  facts: {
    noReferral: { title: 'No referral needed', text: 'You book an experienced specialist directly.' },
    privateCare: {
      title: 'Private care, {{price}} SEK a visit',
      text: 'Not publicly funded. The high-cost exemption card is not accepted.',
    },
    price: {
      title: 'Paying',
      text: 'You pay by card. With an agreement code, your insurer or employer is billed instead.',
    },
    cancelling: {
      title: 'Cancelling',
      text: 'Cancel more than {{hours}} hours before the visit and it costs nothing. After that the full fee applies.',
    },
    missed: {
      title: 'A missed visit',
      text: "If you haven't joined {{minutes}} minutes after the start, the visit can be charged as missed.",
    },
    refunds: {
      title: 'Your money back',
      text: "You get a full refund if the clinic cancels, if you leave the drop-in queue, or if you are ready and cancel because the specialist hasn't called {{minutes}} minutes after the start.",
    },
    doctors: {
      title: 'Who you meet',
      text: 'Hemstund is a booking service that helps you reach the right specialist. Every doctor holds a Swedish specialist certificate.',
    },
    stored: {
      title: 'What we keep',
      text: 'Your name, personal ID number and contact details, your sign-ins, visits and charges, and your reasons, messages, photos and visit notes. We use them to give you care and to charge for it.',
    },
    readers: {
      title: 'Who can read it',
      text: "You, the clinic's coordinators and the specialist you meet can read a visit's reason and note. Only you and the coordinators can read your messages. Each time staff read any of it, that is logged.",
    },
    video: {
      title: 'Video visits',
      text: 'Picture and sound are encrypted between you and the specialist. Hemstund does not record them.',
    },
    shared: {
      title: 'What others learn',
      text: 'The payment provider handles your card, and we never see its number. An insurer or employer who pays learns who you are and when you had a visit, but not why or with whom. E-mails and crash reports say nothing about your health.',
    },
    device: {
      title: 'On this device',
      text: 'The app keeps your list of visits and any unsent messages, so that it works offline. Signing out removes them. There is no advertising or tracking.',
    },
    rights: {
      title: 'Your rights',
      text: 'The clinic is responsible for your data. Contact it to get a copy, to see who has read it, or to have it corrected or, where the law allows, erased. You can complain to the Swedish Authority for Privacy Protection (IMY).',
    },
  },
};
