export const FREE_MINUTES = 5;
export const PRO_MINUTES = 60;

const STOPS = [
  1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 15, 20, 25, 30, 35, 40, 45, 50, 55, 60,
];

export const longestMinutes = (pro: boolean) =>
  pro ? PRO_MINUTES : FREE_MINUTES;

export const durationStops = (pro: boolean) =>
  STOPS.filter(stop => stop <= longestMinutes(pro));

/** The longest stop that is allowed and no longer than `minutes`. */
export const allowedMinutes = (minutes: number, pro: boolean) =>
  Math.max(1, ...durationStops(pro).filter(stop => stop <= minutes));
