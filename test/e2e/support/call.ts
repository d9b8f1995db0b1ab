import { expect, type Page } from '@playwright/test';
import type { Clinic } from '../../support/clinic';
import { readyVisit } from '../../support/meeting';
import { button, shown } from './locators';
import { expectLiveMedia, watchMedia } from './media';
import { openAs } from './signIn';

export const meetingPath = ({ id }) => `/app/meeting/${id}`;

/** Puts a ready patient on the waiting screen, and their specialist one tap on "Call patient" from the call. */
export async function standByForCall(clinic: Clinic, patientPage: Page, specialistPage: Page) {
  const visit = await readyVisit(clinic);
  await Promise.all([watchMedia(patientPage), watchMedia(specialistPage)]);
  await Promise.all([
    openAs(patientPage, visit.patient, meetingPath(visit)),
    openAs(specialistPage, visit.specialist, meetingPath(visit)),
  ]);
  await expect(patientPage.getByText('Waiting for your specialist to call')).toBeVisible();
  await expect(shown(specialistPage, 'Here now')).toBeVisible();
  return visit;
}

/** Gets the two pages into a call in which each sees and hears the other. */
export async function startLiveCall(clinic: Clinic, patientPage: Page, specialistPage: Page) {
  const visit = await standByForCall(clinic, patientPage, specialistPage);
  await button(specialistPage, 'Call patient').click();
  await expectLiveMedia(patientPage, specialistPage);
  return visit;
}
