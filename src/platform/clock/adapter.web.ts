const twelveHours = new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' }).resolvedOptions().hour12 === true;

/** A browser tells only the custom of its language and region. */
export const usesTwelveHours = (): boolean => twelveHours;
