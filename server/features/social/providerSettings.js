import { z } from 'zod';

const providerSchema = z.strictObject({
  id: z.string().regex(/^[a-z0-9-]{1,40}$/, 'Use lower-case letters, digits and hyphens'),
  name: z.string().min(1),
  issuer: z.url({ protocol: /^https?$/ }),
  clientId: z.string().min(1),
  clientSecret: z.string().optional(),
  scope: z.string().default('openid email'),
  formPost: z.boolean().default(false),
});

function readProviders(json, { issues }) {
  try {
    return z.array(providerSchema).parse(JSON.parse(json));
  } catch (error) {
    // A JSON error would quote the text, which holds secrets.
    const faults = error.issues?.map(({ path, message }) => `${path.join('.')}: ${message}`) ?? ['not JSON'];
    issues.push({ code: 'custom', message: `must be a JSON list of providers (${faults.join(', ')})`, input: json });
  }
}

export const providersSetting = z.string().transform(readProviders).default([]);
