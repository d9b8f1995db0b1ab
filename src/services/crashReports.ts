import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';
import { Platform } from 'react-native';

const BUNDLE_FILE = /^app:\/\/\/[\w./-]+\.(js|bundle|jsbundle)$/;

let sentry: ReturnType<typeof loadSentry> | undefined;

/** Without a DSN, Sentry is never loaded and nothing is sent. */
export function startCrashReports(dsn: string | undefined): void {
  if (dsn) sentry = loadSentry(dsn);
}

/** For a crash that the app caught itself. Uncaught ones are reported unasked. */
export function reportCrash(error: unknown): void {
  void sentry?.then(({ captureException }) => captureException(error));
}

async function loadSentry(dsn: string) {
  const { init, captureException } = await import('@sentry/react-native');
  init({
    dsn,
    beforeSend: keepSafeFields,
    maxBreadcrumbs: 0,
    sendClientReports: false,
    // The native SDKs send reports of their own, which would not pass through keepSafeFields.
    enableNative: false,
  });
  return { captureException };
}

/**
 * A report says what kind of error happened, where in the code, and in which release.
 * It is rebuilt from those fields alone, since an error's message can quote anything a person typed.
 */
function keepSafeFields(report: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, environment, sdk } = report;
  return {
    type,
    event_id,
    timestamp,
    level,
    platform,
    release,
    environment,
    sdk,
    tags: { os: Platform.OS },
    exception: { values: report.exception?.values?.map(keepKindAndPlace) },
  };
}

function keepKindAndPlace({ type, mechanism, stacktrace }: Exception): Exception {
  const frames = stacktrace?.frames
    ?.filter(isPlaceInBundle)
    .map(({ filename, function: name, lineno, colno }) => ({ filename, function: name, lineno, colno }));
  return {
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames },
  };
}

/** A stack begins with the error's message, whose lines Sentry can mistake for frames. */
function isPlaceInBundle({ filename = '', colno }: StackFrame): boolean {
  return BUNDLE_FILE.test(filename) && colno !== undefined;
}
