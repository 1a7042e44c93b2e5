import { suggestDate } from './suggestDate';

const WEDNESDAY_MORNING = '2027-01-13T10:00';

describe('suggestDate', () => {
  it.each([
    ['Dentist Tue 3pm', '2027-01-19T15:00'],
    ['Dentist Wed 9am', '2027-01-20T09:00'],
    ['Dentist Wednesday 11 a.m.', '2027-01-13T11:00'],
    ['Call Mum at 3', '2027-01-13T15:00'],
    ['Bins out at 8', '2027-01-13T20:00'],
    ['Dinner Friday at 7', '2027-01-15T19:00'],
    ['Meet at 7 tomorrow', '2027-01-14T07:00'],
    ['Tonight at 8', '2027-01-13T20:00'],
    ['Flight tomorrow 05:30', '2027-01-14T05:30'],
    ['Swimming next Friday 15:30', '2027-01-22T15:30'],
    ['Football Sat 10am', '2027-01-16T10:00'],
    ['tmr 9.30am', '2027-01-14T09:30'],
    ['Party 5-6pm', '2027-01-13T17:00'],
    ['Open day tomorrow 11-1pm', '2027-01-14T11:00'],
    ['Tea at half past three', '2027-01-13T15:30'],
    ['Exam 3rd of March at noon', '2027-03-03T12:00'],
    ['Exam 10:15 March 3', '2027-03-03T10:15'],
    ['Bid ends at midnight', '2027-01-14T00:00'],
    ['Feed at 12am', '2027-01-14T00:00'],
    ['Oven off in 20 minutes', '2027-01-13T10:20'],
    ['Visit tomorrow afternoon', '2027-01-14T15:00'],
    ['明天下午三点看牙医', '2027-01-14T15:00'],
    ['明天下午三點看牙醫', '2027-01-14T15:00'],
    ['下週二上午十點半', '2027-01-19T10:30'],
    ['下下周一九点', '2027-01-25T09:00'],
    ['周三十一点开会', '2027-01-13T11:00'],
    ['禮拜六晚上七點聚餐', '2027-01-16T19:00'],
    ['三月五号下午2点15分', '2027-03-05T14:15'],
    ['中午一点', '2027-01-13T13:00'],
    ['凌晨一点', '2027-01-14T01:00'],
    ['晚上12点', '2027-01-14T00:00'],
    ['三点一刻接孩子', '2027-01-13T15:15'],
    ['兩點零五', '2027-01-13T14:05'],
    ['明早六点', '2027-01-14T06:00'],
    ['明天３：３０', '2027-01-14T15:30'],
    ['明晚8:30', '2027-01-14T20:30'],
    ['一个半小时后', '2027-01-13T11:30'],
    ['半小時後', '2027-01-13T10:30'],
  ])('finds the time in "%s"', (text, startLocal) => {
    expect(suggestDate(text, WEDNESDAY_MORNING)).toEqual({ startLocal, hasTime: true });
  });

  it.each([
    ['Rent on the 15th', '2027-01-15'],
    ['Passport Jan 5', '2028-01-05'],
    ['Leap party 29 February', '2028-02-29'],
    ['Visa 2027-06-01', '2027-06-01'],
    ['Library books in 2 weeks', '2027-01-27'],
    ['Friday next week', '2027-01-22'],
    ['Camping this weekend', '2027-01-16'],
    ['15号交电费', '2027-01-15'],
    ['下个月5号', '2027-02-05'],
    ['大後天', '2027-01-16'],
    ['星期天', '2027-01-17'],
    ['明天买一点菜', '2027-01-14'],
  ])('finds only the day in "%s"', (text, date) => {
    expect(suggestDate(text, WEDNESDAY_MORNING)).toEqual({
      startLocal: `${date}T09:00`,
      hasTime: false,
    });
  });

  it.each([
    '',
    'Buy sun cream',
    'I sat down',
    'May will come',
    'Take 1/2 tablet',
    'Pay 12.50',
    'Soak for 2 hours',
    'Meet at 3 Oak Lane',
    'Lift to the 3rd floor',
    'Good morning',
    'Yesterday 3pm',
    'Today 9am',
    '30 February 3pm',
    '25:70',
    '快一点',
    '晚上好',
    '三点五公斤',
    '坐3号线',
    '南京路15号',
    '每周一次',
    '上周五',
    '农历8月15日',
  ])('finds nothing in "%s"', (text) => {
    expect(suggestDate(text, WEDNESDAY_MORNING)).toBeNull();
  });
});
