import type { ErrorEvent } from '@sentry/react-native';

/** Phone, ID and account numbers and sign-in codes, with or without separators. */
const DIGIT_SEQUENCE = /\+?\d(?:[ .-]?\d){5,}/g;
const TOKEN = /[\w-]{32,}(?:\.[\w-]+)*/g;

function redactText(text: string | undefined): string | undefined {
  return text?.replace(TOKEN, '[token]').replace(DIGIT_SEQUENCE, '[number]');
}

/** Keeps stack traces and device details, and drops every field that can hold an owner's input. */
export function removePersonalData({ user, request, extra, breadcrumbs, ...event }: ErrorEvent): ErrorEvent {
  return {
    ...event,
    message: redactText(event.message),
    exception: {
      values: event.exception?.values?.map(exception => ({ ...exception, value: redactText(exception.value) })),
    },
  };
}
