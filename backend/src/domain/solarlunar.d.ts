/** solarlunar's `exports` map hides its own declaration file. */
declare module 'solarlunar' {
  const solarLunar: {
    lYearDays(year: number): number;
    /** The month that the year's leap month follows, or 0. */
    leapMonth(year: number): number;
    leapDays(year: number): number;
    monthDays(year: number, month: number): number;
    /** The day of the Gregorian month on which solar term 1 to 24 falls. */
    getTerm(year: number, termNumber: number): number;
  };
  export default solarLunar;
}
