/**
 * A "no" that the caller is meant to read. `key` names its message in locales/, and the part after
 * the colon is the error's code.
 */
export class Refusal extends Error {
  constructor(key, { status = 422, values, fields, headers = {}, cause } = {}) {
    super(key, { cause });
    Object.assign(this, { key, code: key.split(':')[1], status, values, fields, headers });
  }
}

export function orNotFound(found) {
  if (!found) throw new Refusal('errors:not_found', { status: 404 });
  return found;
}

/** `fields` maps each field at fault to what is wrong with it. */
export function invalidInput(fields) {
  return new Refusal('errors:invalid_input', { fields, values: { names: Object.keys(fields).join(', ') } });
}
