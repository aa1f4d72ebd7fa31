// The gu is among the first three words of an address.
const GU = /^(?:\S+\s){0,2}?([가-힣]{1,4}[구군])(?=\s)/;
// The dong follows the gu in a lot address, and stands in brackets after a road address.
const DONG = /(?:[구군시]\s|\()([가-힣]{1,5}\d?(?:동|[동로]\d가|읍|면))(?=[\s,)]|$)/;

const firstMatch = (pattern, texts) => texts.map((text) => pattern.exec(text)?.[1]).find(Boolean);
const joined = (parts) => parts.filter(Boolean).join(' ') || null;

// The address takes priority over the `gu` column, which is mislabelled for whole districts in some files.
const getKoreanArea = ({ gu, dong, address }) =>
  joined([firstMatch(GU, address) ?? gu[0], dong[0] ?? firstMatch(DONG, address)]);

function formatStreetAddress(fields, nearby, numberFirst) {
  const street = fields.street[0] ?? nearby.street;
  if (!street) return null;
  const ownNumber = fields.street[0] && fields.houseNumber[0];
  const numberList = ownNumber ?? (street === nearby.street ? nearby.houseNumber : null);
  // OpenStreetMap lists every entrance of a building, as in "3104,3106,3110". The first identifies the building.
  const number = numberList && String(numberList).split(/[,;]/)[0].trim();
  return joined(numberFirst ? [number, street] : [street, number]);
}

/** Returns a place's address and area from `fields`, falling back on the `nearby` features of the same file. */
export function getAddressAndArea(fields, { nearby = {}, numberFirst }) {
  return {
    address: fields.address[0] ?? formatStreetAddress(fields, nearby, numberFirst),
    area: fields.area[0] ?? getKoreanArea(fields) ?? nearby.area ?? null,
  };
}
