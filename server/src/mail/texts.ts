import { JOIN_OPENS_MINUTES, type Language } from '@hemstund/contract';
import { enGB } from 'date-fns/locale/en-GB';
import { sv as svSE } from 'date-fns/locale/sv';

const en = {
  dateLocale: enGB,
  timePattern: "EEEE d MMMM yyyy 'at' HH:mm '(Swedish time)'",
  subject: {
    confirmation: 'Your video visit is booked',
    instructions: 'We have booked a video visit for you',
    reminder: 'A reminder of your video visit',
    cancellation: 'Your video visit is cancelled',
  },
  greeting: (name: string) => `Hello ${name},`,
  startsAt: (time: string) => `Your visit starts on ${time}.`,
  cancelled: (time: string) => `Your visit on ${time} is cancelled.`,
  cancelledByClinic: (time: string) => `We are sorry: we have had to cancel your visit on ${time}.`,
  paid: (price: number) => `You have paid ${price} SEK.`,
  toPay: (price: number) => `The visit costs ${price} SEK, which you pay by card in the app.`,
  partnerPays: 'Your insurer or company is billed, so you pay nothing.',
  costsNothing: 'It costs you nothing. Anything you have paid goes back to your card.',
  feeApplies: (price: number) =>
    `The time for free cancellation had passed, so the fee of ${price} SEK still applies.`,
  freeUntil: (time: string) => `You can cancel free of charge before ${time}.`,
  freeHasPassed: 'The time for free cancellation has passed.',
  missedIsCharged: 'A late cancellation or a missed visit is charged in full.',
  steps: [
    'Find a calm, well-lit place with a good internet connection.',
    'Open Hemstund and sign in with your e-ID.',
    `From ${JOIN_OPENS_MINUTES} minutes before the start, tap “Go to meeting” and then “I'm ready”.`,
    'Keep the app open. Your specialist calls you.',
  ],
  openVisit: 'Open the visit',
  emergency: 'In an emergency, call 112. For advice, call 1177.',
  calendarTitle: 'Video visit, Hemstund',
};

const sv: typeof en = {
  dateLocale: svSE,
  timePattern: "EEEE d MMMM yyyy 'kl.' HH:mm '(svensk tid)'",
  subject: {
    confirmation: 'Ditt videobesök är bokat',
    instructions: 'Vi har bokat ett videobesök åt dig',
    reminder: 'Påminnelse om ditt videobesök',
    cancellation: 'Ditt videobesök är avbokat',
  },
  greeting: (name) => `Hej ${name}!`,
  startsAt: (time) => `Ditt besök börjar ${time}.`,
  cancelled: (time) => `Ditt besök ${time} är avbokat.`,
  cancelledByClinic: (time) => `Vi har tyvärr behövt avboka ditt besök ${time}.`,
  paid: (price) => `Du har betalat ${price} kr.`,
  toPay: (price) => `Besöket kostar ${price} kr, som du betalar med kort i appen.`,
  partnerPays: 'Ditt försäkringsbolag eller företag faktureras, så du betalar ingenting.',
  costsNothing: 'Det kostar dig ingenting. Har du betalat går pengarna tillbaka till ditt kort.',
  feeApplies: (price) =>
    `Tiden för kostnadsfri avbokning hade gått ut, så avgiften på ${price} kr gäller ändå.`,
  freeUntil: (time) => `Du kan avboka utan kostnad före ${time}.`,
  freeHasPassed: 'Tiden för kostnadsfri avbokning har gått ut.',
  missedIsCharged: 'Vid sen avbokning eller uteblivet besök tas hela avgiften ut.',
  steps: [
    'Välj en lugn plats med bra ljus och bra internetuppkoppling.',
    'Öppna Hemstund och logga in med din e-legitimation.',
    `Från ${JOIN_OPENS_MINUTES} minuter före starten trycker du på ”Gå till mötet” och sedan ”Jag är redo”.`,
    'Håll appen öppen. Din specialist ringer upp dig.',
  ],
  openVisit: 'Öppna besöket',
  emergency: 'Ring 112 vid akut fara. Ring 1177 för sjukvårdsrådgivning.',
  calendarTitle: 'Videobesök, Hemstund',
};

export type MailTexts = typeof en;
export const MAIL_TEXTS: Record<Language, MailTexts> = { en, sv };
