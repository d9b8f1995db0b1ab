import { freeCancellationEndsAt, inClinicZone } from '@hemstund/contract';
import { format } from 'date-fns/format';
import ical, { ICalCalendarMethod, ICalEventClass, ICalEventStatus } from 'ical-generator';
import type { ServerSettings } from '../context';
import type { EmailType } from '../db/schema/mail';
import type { UserRow } from '../db/schema/people';
import type { VisitRow } from '../db/schema/visits';
import { asHtml, asText, type Letter } from './layout';
import type { Mail } from './mailer';
import { MAIL_TEXTS, type MailTexts } from './texts';

/** All that a mail may know of a visit: no reason, note, specialty or specialist. */
type MailedVisit = Pick<VisitRow, 'id' | 'status' | 'cancelCause' | 'priceSek' | 'agreementCode'> & {
  scheduledAt: Date;
  endsAt: Date;
};

interface Occasion {
  type: EmailType;
  visit: MailedVisit;
  patient: Pick<UserRow, 'givenName' | 'language'> & { email: string };
  now: Date;
}

function formatTime(texts: MailTexts, time: Date): string {
  return format(inClinicZone(time), texts.timePattern, { locale: texts.dateLocale });
}

function aboutCancellation(texts: MailTexts, { visit }: Occasion): string[] {
  const cancelled = visit.cancelCause === 'clinic' ? texts.cancelledByClinic : texts.cancelled;
  const what = cancelled(formatTime(texts, visit.scheduledAt));
  if (visit.status !== 'late_cancelled') return [what, texts.costsNothing];
  return [what, texts.feeApplies(visit.priceSek), ...(visit.agreementCode ? [texts.partnerPays] : [])];
}

function aboutComingVisit(texts: MailTexts, { type, visit, now }: Occasion): string[] {
  const when = texts.startsAt(formatTime(texts, visit.scheduledAt));
  if (type === 'reminder') return [when, texts.missedIsCharged];

  const byCard = type === 'confirmation' ? texts.paid : texts.toPay;
  const deadline = freeCancellationEndsAt(visit.scheduledAt);
  const cancelling = now < deadline ? texts.freeUntil(formatTime(texts, deadline)) : texts.freeHasPassed;
  return [
    when,
    visit.agreementCode ? texts.partnerPays : byCard(visit.priceSek),
    `${cancelling} ${texts.missedIsCharged}`,
  ];
}

const ADD_EVENT = { method: ICalCalendarMethod.REQUEST, status: ICalEventStatus.CONFIRMED, sequence: 0 };
/** Calendars remove the event that has the same UID and organizer, and a lower sequence. */
const REMOVE_EVENT = { method: ICalCalendarMethod.CANCEL, status: ICalEventStatus.CANCELLED, sequence: 1 };

function calendarFile(
  { clinic }: ServerSettings,
  { type, visit, patient }: Occasion,
  summary: string,
  url: string,
) {
  const { method, status, sequence } = type === 'cancellation' ? REMOVE_EVENT : ADD_EVENT;
  const calendar = ical({ method, prodId: '//Hemstund//Hemstund//EN' });
  calendar.createEvent({
    id: visit.id,
    start: visit.scheduledAt,
    end: visit.endsAt,
    organizer: { name: clinic.name, email: clinic.email },
    attendees: [{ email: patient.email, rsvp: false }],
    class: ICalEventClass.PRIVATE,
    summary,
    url,
    status,
    sequence,
  });
  return { method, content: calendar.toString() };
}

export function composeMail(settings: ServerSettings, occasion: Occasion): Mail {
  const { type, visit, patient } = occasion;
  const { name, address, phone } = settings.clinic;
  const texts = MAIL_TEXTS[patient.language];
  const url = new URL(`/app/visit/${visit.id}`, settings.webUrl);
  const about =
    type === 'cancellation' ? aboutCancellation(texts, occasion) : aboutComingVisit(texts, occasion);

  const letter: Letter = {
    language: patient.language,
    subject: texts.subject[type],
    paragraphs: [texts.greeting(patient.givenName), ...about],
    steps: type === 'cancellation' ? [] : texts.steps,
    link: { label: texts.openVisit, url: url.href },
    footer: [texts.emergency, [name, address, phone].join(' · ')],
  };
  return {
    to: patient.email,
    subject: letter.subject,
    text: asText(letter),
    html: asHtml(letter),
    messageId: `<${type}.${visit.id}@${url.hostname}>`,
    calendar: calendarFile(settings, occasion, texts.calendarTitle, url.href),
  };
}
