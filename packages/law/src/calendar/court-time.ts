const clocks = new Map<string, Intl.DateTimeFormat>();

// Hermes formats a zone's wall clock but not its offset, which @date-fns/tz asks it for.
const clockOf = (timeZone: string) => {
  const clock =
    clocks.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hour12: false,
    });
  clocks.set(timeZone, clock);
  return clock;
};

/** The day and the `HH:mm` that the court's clock shows at an instant. */
export const toCourtTime = (
  instant: Date | string,
  zone: string,
): { day: string; time: string } => {
  const [month, day, year = '', hour, minute] =
    clockOf(zone).format(new Date(instant)).match(/\d+/g) ?? [];
  return {
    day: `${year.padStart(4, '0')}-${month}-${day}`,
    time: `${hour === '24' ? '00' : hour}:${minute}`,
  };
};

/** The instant, in ISO 8601, at which the court's clock shows this day and `HH:mm`. */
export const fromCourtTime = (day: string, time: string, zone: string): string => {
  const wanted = Date.parse(`${day}T${time}:00Z`);
  const correct = (guess: number) => {
    const shown = toCourtTime(new Date(guess), zone);
    return guess + wanted - Date.parse(`${shown.day}T${shown.time}:00Z`);
  };
  // The second pass matters on the two days a year when the offset changes between the guesses.
  return new Date(correct(correct(wanted))).toISOString();
};
