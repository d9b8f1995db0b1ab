import type { signIn as english } from '../en/signIn';

export const signIn: typeof english = {
  welcome: {
    title: 'Träffa en specialist utan att lämna hemmet',
    text: 'Boka videobesök, välj drop-in eller skriv till oss.',
  },
  title: 'Logga in',
  withEid: 'Logga in med e-legitimation',
  use: { this_device: 'Använd den här enheten', other_device: 'Använd en annan enhet' },
  timeLeft: '{{time}} kvar',
  inApp: {
    title: 'Fortsätt i din app för e-legitimation',
    text: 'Bekräfta att det är du och kom sedan tillbaka hit.',
    open: 'Öppna e-legitimationen',
  },
  qr: {
    label: 'QR-kod att skanna med din e-legitimation',
    enlarge: 'Förstora koden',
    shrink: 'Förminska koden',
    open: 'Öppna e-legitimationen på din andra enhet.',
    choose: 'Välj att skanna en QR-kod.',
    aim: 'Rikta kameran mot hela koden.',
  },
  steps: {
    open_app: 'Väntar på din e-legitimation',
    searching: 'Söker efter din e-legitimation',
    confirm: 'Bekräfta med din e-legitimation',
    scan_document: 'Läs av ditt pass eller id-kort i appen',
    face_check: 'Gör ansiktskontrollen i appen',
    extra_check: 'Välj en extra kontroll i appen',
    under_way: 'Loggar in dig',
  },
  failures: {
    cancelled: 'Inloggningen avbröts. Du kan försöka igen.',
    timed_out: 'Tiden för inloggningen gick ut efter 3 minuter. Försök igen.',
    failed: 'Inloggningen misslyckades. Försök igen.',
    interrupted: 'Inloggningen kunde inte slutföras. Försök igen.',
    already_in_progress: 'En annan inloggning med din e-legitimation pågick redan. Försök igen.',
    app_not_started:
      'Appen för e-legitimation startade inte. Kontrollera att den är installerad eller använd en annan enhet.',
    app_outdated: 'Din app för e-legitimation är för gammal. Uppdatera den och försök igen.',
    id_unusable:
      'Din e-legitimation är spärrad eller för gammal. Använd en annan eller skaffa en ny hos din bank.',
    several_ids: 'Det finns flera e-legitimationer på enheten. Behåll bara en och försök igen.',
    extra_check_failed: 'Den extra id-kontrollen gick inte igenom. Försök igen eller använd en annan enhet.',
    unavailable: 'Tjänsten för e-legitimation svarar inte. Försök igen om en stund.',
    deactivated: 'Ditt konto är avslutat. Kontakta mottagningen om det inte stämmer.',
  },
  ended: {
    session_expired: 'För att skydda dina uppgifter loggades du ut efter 30 minuter utan aktivitet.',
    not_signed_in: 'Du är inte längre inloggad. Logga in igen.',
    signed_out: 'Du är utloggad.',
  },
};
