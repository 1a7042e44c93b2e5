import type { MemoKindKey } from '@domain/memos/memo-kinds';

import { getKindByKey, type MemoKind } from './memoKinds';

/**
 * Words that indicate a kind, in all three languages, because families mix them. The first entry
 * that matches applies, so a specific kind precedes a general one: 牙医 before 医院.
 */
const KEYWORDS: [MemoKindKey, string][] = [
  ['gift', 'gift|present|礼物|禮物|红包|紅包'],
  ['dentist', 'dentist|dental|braces|牙医|牙醫|牙科|看牙|洗牙'],
  ['vaccination', 'vaccine|vaccination|jab|flu shot|疫苗|打针|打針'],
  ['checkUp', 'check-up|checkup|blood test|eye test|体检|體檢|健檢|复查|複查'],
  ['medicine', 'medicine|medication|pill|tablet|prescription|pharmacy|药|藥'],
  ['petCare', 'dog|cat|vet|遛狗|喂猫|餵貓|宠物|寵物'],
  ['doctor', 'doctor|gp|clinic|医生|醫生|看病|门诊|門診|复诊|回診'],
  ['hospitalVisit', 'hospital|医院|醫院|住院|探病'],
  ['elderCare', 'carer|care home|护工|看護|养老院|安養院'],
  ['parentsMeeting', "parents' evening|parents’ evening|pta|家长会|家長會|家長日"],
  ['homework', 'homework|作业|作業|功課'],
  ['exam', 'exam|考试|考試'],
  ['lesson', 'lesson|class|piano|ballet|tutor|上课|上課|钢琴|鋼琴|补习|補習|兴趣班|才藝'],
  ['schoolRun', 'school|放学|放學|上学|上學|接送'],
  ['childcare', 'babysit|babysitter|nursery|daycare|幼儿园|幼兒園|带娃|保母'],
  ['birthday', 'birthday|生日|大寿|大壽'],
  ['anniversary', 'anniversary|纪念日|紀念日|周年|週年'],
  ['wedding', 'wedding|婚礼|婚禮|喜酒'],
  ['memorial', 'memorial|funeral|扫墓|掃墓|忌日|祭祖'],
  ['festival', 'christmas|new year|easter|春节|春節|中秋|端午|元宵|过年|過年'],
  ['call', 'call|phone|电话|電話|视频|視訊'],
  ['flightOrTrain', 'flight|train|airport|航班|飞机|飛機|高铁|高鐵|火车|火車|机场|機場'],
  ['carService', 'car|tyre|tire|汽车|汽車|洗车|洗車|修车|修車'],
  ['documentRenewal', 'passport|visa|licence|license|护照|護照|签证|簽證|驾照|駕照|身份证|身分證'],
  ['bill', 'bill|rent|tax|insurance|账单|帳單|缴费|繳費|电费|電費|水费|水費|房租'],
  ['delivery', 'delivery|parcel|package|快递|快遞|包裹|宅配'],
  ['homeRepair', 'repair|fix|plumber|boiler|维修|維修|修理'],
  ['laundry', 'laundry|ironing|洗衣|晾衣|曬衣'],
  ['cleaning', 'clean|cleaning|bin|tidy|打扫|打掃|扫除|掃除|垃圾'],
  ['gardening', 'garden|plant|lawn|浇花|澆花'],
  ['shopping', 'buy|shopping|groceries|supermarket|买|買|超市'],
  ['cooking', 'cook|bake|做饭|做飯|煮|包饺子|包餃子'],
  ['familyMeal', 'dinner|lunch|brunch|聚餐|吃饭|吃飯|晚饭|晚餐|年夜饭|年夜飯'],
  ['exercise', 'gym|swim|swimming|yoga|football|运动|運動|游泳|跑步|健身|太极|太極'],
  ['trip', 'trip|holiday|vacation|旅行|旅游|旅遊'],
  ['outing', 'picnic|zoo|museum|cinema|郊游|郊遊|公园|公園|电影|電影'],
  ['visit', 'visit|看望|探望|拜年|拜访|拜訪'],
  ['work', 'work|meeting|deadline|上班|开会|開會|加班|出差'],
];

/** An English keyword matches as a whole word, with an optional plural ending. */
const KEYWORD_PATTERNS = KEYWORDS.map(([key, keywords]) => ({
  key,
  keywords,
  pattern: new RegExp(keywords.replace(/[a-z][^|]*/g, '\\b$&s?\\b')),
}));

/** Returns the kind that `title` names, or null. */
export function suggestKind(title: string): MemoKind | null {
  const lowerCaseTitle = title.toLowerCase();
  const match = KEYWORD_PATTERNS.find(({ pattern }) => pattern.test(lowerCaseTitle));
  return match ? getKindByKey(match.key) : null;
}

/** True where `query` is part of the kind's translated `name` or of one of its keywords. */
export function matchesKindQuery(kind: MemoKind, name: string, query: string): boolean {
  const keywords = KEYWORD_PATTERNS.find(({ key }) => key === kind.key)?.keywords ?? '';
  return `${name.toLowerCase()}|${keywords}`.includes(query.trim().toLowerCase());
}
