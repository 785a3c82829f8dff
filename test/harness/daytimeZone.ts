// Neither zone has daylight saving time.
const TOKYO = { id: 'Asia/Tokyo', offsetHours: 9 }
const LIMA = { id: 'America/Lima', offsetHours: -5 }

/**
 * A time zone in which it is now between 07:00 and 21:00. A test on the real clock that depends on
 * the local date uses it, so that the date cannot change during the test.
 */
export const DAYTIME_ZONE = new Date().getUTCHours() < 12 ? TOKYO : LIMA
