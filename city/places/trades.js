import { fold } from '@kinbite/rules/fold';

const FOOD_SECTOR = /(^|;)(restaurant|cafe|fast_food|food_court|bar|pub|biergarten|ice_cream|bakery|pastry|음식)(;|$)/i;

// These hold a food licence, but nobody goes there to eat out.
const OTHER_TRADE = /편의점|슈퍼마켓|출장조리|이동조리|구내식당|급식|판매업|유흥|단란|룸살롱|키즈카페|극장/;
const OTHER_TRADE_IN_ENGLISH = /^(convenience|grocery|supermarket|pharmacy|hotel|catering|retail|bank)( store)?$/i;
const OTHER_TRADE_BY_NAME =
  /편의점|(gs|지에스) ?25|^(cu(?![a-z])|씨유).*점$|세븐일레븐|미니스톱|이마트 ?24|(^|[^a-z])pc($|[^a-z])|피[씨시](방|카페|까페)/;

const CLOSED_STATUS = /폐업|휴업|폐쇄|취소|말소|정지|closed|inactive|revoked|out of business|cerrado/i;
const NOT_CLOSED = /^(no?|f(alse)?|0|open|아니[오요]|영업중?)$/i;

export function isClosed({ status, closed, sector, formerSector }) {
  return (
    status.some((value) => CLOSED_STATUS.test(value)) ||
    closed.some((value) => !NOT_CLOSED.test(value)) ||
    (formerSector.length > 0 && sector.length === 0)
  );
}

/** `bySector` is for files of all trades, where only what is marked as food counts. */
export function isOtherTrade({ name, category, trade, sector }, bySector) {
  if (bySector && !sector.some((value) => FOOD_SECTOR.test(value))) return true;
  return (
    [...category, ...trade].some((value) => OTHER_TRADE.test(value) || OTHER_TRADE_IN_ENGLISH.test(value)) ||
    OTHER_TRADE_BY_NAME.test(fold(name[0] ?? ''))
  );
}
