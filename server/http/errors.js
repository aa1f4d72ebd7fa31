import { DatabaseUnavailable } from '../db/database.js';
import { translatorFor } from '../translations.js';
import { languageOf } from './language.js';
import { invalidInput, orNotFound, Refusal } from './refusal.js';

function fieldsAtFault({ validation, validationContext }) {
  const fieldName = (path) => path.slice(1).replaceAll('/', '.') || validationContext;
  return Object.fromEntries(validation.map(({ instancePath, message }) => [fieldName(instancePath), message]));
}

export function asRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error instanceof DatabaseUnavailable) {
    return new Refusal('errors:unavailable', { status: 503, headers: { 'retry-after': 5 } });
  }
  if (error.validation) return invalidInput(fieldsAtFault(error));
  if (error.statusCode === 413) return new Refusal('errors:too_large', { status: 413 });
  if (error.statusCode >= 400 && error.statusCode < 500) return invalidInput({ request: error.message });
  return new Refusal('errors:server_error', { status: 500 });
}

export function sendError(error, request, reply) {
  const { status, headers, code, key, values, fields } = asRefusal(error);
  if (status >= 500) request.log.error({ err: error }, code);
  const t = translatorFor(languageOf(request));
  reply
    .status(status)
    .headers(headers)
    .send({ code, message: t(key, values), fields });
}

export function answerErrors(app) {
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => orNotFound(null));
}
