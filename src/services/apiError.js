import i18next from 'i18next';

/** A failed call, with a `message` fit to show. `status` is undefined when no answer came. */
export class ApiError extends Error {
  constructor(response) {
    const { code, message, fields } = response?.data ?? {};
    super(message ?? (response ? i18next.t('common:error.server') : i18next.t('common:error.network')));
    this.name = 'ApiError';
    this.status = response?.status;
    this.code = code;
    this.fields = fields;
  }

  /** Whether the server understood and said no, so that sending the same again is of no use. */
  get isRefusal() {
    return this.status >= 400 && this.status < 500 && ![408, 429].includes(this.status);
  }
}
