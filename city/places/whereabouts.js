const GU = /(?:^|\s)([가-힣]{1,4}[구군])(?=\s)/;
// The dong follows the gu in a lot address, and stands in brackets after a road address.
const DONG = /(?:[구군시]\s|\()([가-힣]{1,5}\d?(?:동|[동로]\d가|읍|면))(?=[\s,)]|$)/;

const firstMatch = (pattern, texts) => texts.map((text) => pattern.exec(text)?.[1]).find(Boolean);
const joined = (parts) => parts.filter(Boolean).join(' ') || null;

const koreanArea = ({ gu, dong, address }) =>
  joined([gu[0] ?? firstMatch(GU, address), dong[0] ?? firstMatch(DONG, address)]);

function streetAddress(fields, nearby, numberFirst) {
  const street = fields.street[0] ?? nearby.street;
  if (!street) return null;
  const ownNumber = fields.street[0] && fields.houseNumber[0];
  const number = ownNumber ?? (street === nearby.street ? nearby.houseNumber : null);
  return joined(numberFirst ? [number, street] : [street, number]);
}

/** A place's address and area, from its own row or else from what lies `nearby` in the same file. */
export function whereaboutsOf(fields, { nearby = {}, numberFirst }) {
  return {
    address: fields.address[0] ?? streetAddress(fields, nearby, numberFirst),
    area: fields.area[0] ?? koreanArea(fields) ?? nearby.area ?? null,
  };
}
