/** A browser posts no system notifications, so there are no taps on them. */
export const onAlertResponse = () => () => undefined;
