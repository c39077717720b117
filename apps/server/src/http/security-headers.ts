import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import type { Config } from '../config.ts';

const SELF = "'self'";
const NONE = "'none'";
// react-native-web adds an empty <style> and fills it through the CSSOM.
const EMPTY_STYLE = "'sha256-47DEQpj8HBSa+/TImW+5JCeuQeRkm5NMpJWZG3hSuFU='";

export async function sendSecurityHeaders(
  app: FastifyInstance,
  { accounts, publicUrl }: Config,
): Promise<void> {
  const forApple = (source: string) => (accounts.apple?.servicesId ? [source] : []);
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        scriptSrc: [SELF, ...forApple('https://appleid.cdn-apple.com')],
        connectSrc: [SELF, ...forApple('https://appleid.apple.com')],
        formAction: [SELF, ...forApple('https://appleid.apple.com')],
        styleSrc: [SELF, EMPTY_STYLE],
        objectSrc: [NONE],
        baseUri: [NONE],
        frameAncestors: [NONE],
      },
    },
    // Apple's and Google's sign-in windows answer to the page that opened them.
    crossOriginOpenerPolicy: { policy: 'same-origin-allow-popups' },
    xFrameOptions: { action: 'deny' },
    strictTransportSecurity: publicUrl?.startsWith('https:') ? { includeSubDomains: false } : false,
  });
}
