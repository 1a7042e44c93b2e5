import { listBirthdays, type BirthdayPerson } from './birthdays';

function listDates(person: Partial<BirthdayPerson>, firstDate: string, lastDate: string): string[] {
  const defaults = { birthMonth: null, birthDay: null, isLunarBirthday: false, isDeceased: false };
  return listBirthdays([{ ...defaults, ...person }], firstDate, lastDate).map(({ date }) => date);
}

describe('listBirthdays', () => {
  it('moves 29 February to the 28th in a common year', () => {
    expect(listDates({ birthMonth: 2, birthDay: 29 }, '2027-01-01', '2028-12-31')).toEqual([
      '2027-02-28',
      '2028-02-29',
    ]);
  });

  it('includes both ends of the range', () => {
    expect(listDates({ birthMonth: 3, birthDay: 5 }, '2027-03-05', '2027-03-05')).toEqual([
      '2027-03-05',
    ]);
  });

  it('finds a birthday of the previous lunar year in January', () => {
    const person = { birthMonth: 12, birthDay: 14, isLunarBirthday: true };

    expect(listDates(person, '2027-01-01', '2027-01-31')).toEqual(['2027-01-21']);
  });

  it('lists a lunar birthday once in a year that repeats its month', () => {
    const person = { birthMonth: 5, birthDay: 5, isLunarBirthday: true };

    expect(listDates(person, '2028-01-01', '2028-12-31')).toEqual(['2028-05-28']);
  });

  it('omits a deceased person', () => {
    expect(
      listDates({ birthMonth: 3, birthDay: 5, isDeceased: true }, '2027-01-01', '2027-12-31'),
    ).toEqual([]);
  });
});
