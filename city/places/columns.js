import { fold } from '@kinbite/rules/fold';
import { SetupError } from '@kinbite/server/setupError.js';

/** The usual names of each field's column or OpenStreetMap tag, the best first. */
const USUAL_NAMES = {
  id: 'provider id, place id, 관리번호, 상가업소번호, 콘텐츠ID, 고유번호, 인허가번호, id',
  name:
    'name, restaurant name, business name, place name, store name, dba, dba name, restaurant, nombre, ' +
    '사업장명, 업소명, 상호명, 상호, 식당명, 음식점명, 업체명, 가게명, 매장명, 콘텐츠명, 장소명, 명칭, 이름, title',
  branch: 'branch, 지점명',
  category: 'category, categories, cuisine, cuisine description, food type, categoría, 카테고리, 음식종류, 분류',
  trade:
    'trade, business type, type, 상권업종소분류명, 상권업종중분류명, 업태구분명, 업태명, 위생업태명, 업태, 업종명, 업종',
  sector: 'amenity, shop, 상권업종대분류명',
  formerSector: 'disused:amenity, disused:shop',
  menu: 'menu, menus, menu keywords, menu items, dishes, 대표메뉴, 주메뉴, 메뉴, 메뉴명, 주된음식, 전통업소주된음식',
  address:
    'address, full address, street address, road address, addr, addr:full, dirección, ' +
    '도로명전체주소, 도로명주소, 소재지도로명주소, 소재지(도로명), 신주소, 주소, ' +
    '소재지전체주소, 지번주소, 소재지지번주소, 소재지(지번), 소재지',
  street: 'addr:street, street',
  houseNumber: 'addr:housenumber, house number',
  area: 'area, neighbourhood, neighborhood, addr:suburb, suburb, addr:district, district, borough, barrio, 지역',
  gu: '시군구명, 시군구, 자치구명, 자치구, 구군, 구',
  dong: '법정동명, 법정동, 읍면동명, 읍면동, 행정동명, 행정동, 동',
  lat: 'lat, latitude, latitud, 위도, WGS84위도, 위도(WGS84), 좌표정보(y), 좌표정보y(epsg5174), y좌표, 좌표y, y',
  lng:
    'lng, lon, long, longitude, longitud, 경도, WGS84경도, 경도(WGS84), ' +
    '좌표정보(x), 좌표정보x(epsg5174), x좌표, 좌표x, x',
  status: 'status, business status, 영업상태명, 상세영업상태명, 영업상태, 상태',
  closed: 'closed, is closed, closed on, closed date, date closed, 폐업일자, 폐업일, 폐업여부',
};

export const FIELDS = Object.keys(USUAL_NAMES);

const NAME_IN_A_LANGUAGE = /^name:[a-z]{2,3}$/;

const plain = (heading) => fold(heading).replaceAll(' ', '');

const USUAL_HEADINGS = new Map(FIELDS.map((field) => [field, USUAL_NAMES[field].split(', ').map(plain)]));

/** A place with no plain name goes by its local one, which is likelier on its sign than the English. */
const translatedNames = (headings) =>
  headings
    .filter((heading) => NAME_IN_A_LANGUAGE.test(heading))
    .sort((a, b) => (a === 'name:en') - (b === 'name:en') || a.localeCompare(b, 'en'))
    .map(plain);

/** Maps each field to the indexes of its columns. `overrides` is `{field: heading}` from the --column option. */
export function findColumns(headings, overrides = {}) {
  const normalizedHeadings = headings.map(plain);
  const overriddenHeadings = Object.values(overrides).map(plain);

  function listCandidateHeadings(field) {
    if (field in overrides) return [plain(overrides[field])].filter(Boolean);
    const defaults = [...USUAL_HEADINGS.get(field), ...(field === 'name' ? translatedNames(headings) : [])];
    return defaults.filter((heading) => !overriddenHeadings.includes(heading));
  }

  const findIndexes = (field) =>
    listCandidateHeadings(field)
      .map((heading) => normalizedHeadings.indexOf(heading))
      .filter((index) => index >= 0);
  return Object.fromEntries(FIELDS.map((field) => [field, findIndexes(field)]));
}

/** How many fields a row names. The header is the row that names the most. */
export const countFields = (cells, chosen) =>
  Object.values(findColumns(cells, chosen)).filter((indexes) => indexes.length > 0).length;

export function requireColumns(columns, { headings, hasGeometry }, overrides = {}) {
  const isMissing = (field) => columns[field].length === 0;
  const createError = (cause) =>
    new SetupError(`${cause}\nIts columns are: ${headings.filter(Boolean).slice(0, 60).join(', ')}`);

  if (headings.length === 0) throw new SetupError('The file is empty.');
  for (const [field, heading] of Object.entries(overrides)) {
    if (heading && isMissing(field)) throw createError(`--column ${field}=${heading}: the file has no such column.`);
  }
  if (isMissing('name'))
    throw createError('No column holds the places’ names. Point to it with --column name=HEADING.');
  if (!hasGeometry && (isMissing('lat') || isMissing('lng'))) {
    throw createError(
      'The file has no positions: no columns hold latitude and longitude, and addresses are not looked up. ' +
        'If it does have them, add --column lat=HEADING --column lng=HEADING.',
    );
  }
}
